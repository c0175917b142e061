import { expect, test } from 'vitest'
import { launchStores } from '../../../test/support/launchStores'
import { createScriptedServices } from '../../../test/support/scripted/createScriptedServices'

async function launchRecorder(permission = 'granted') {
  const services = createScriptedServices()
  services.audioEngine.permission = permission
  const { recorder } = await launchStores(services)
  return { ...services, commands: recorder.getState() }
}

test('the foreground service never starts without the microphone permission', async () => {
  const { commands, notifier } = await launchRecorder('denied')
  await commands.startTake()
  expect(notifier.showTakeStatus).not.toHaveBeenCalled()
})

test('the foreground service waits for the answer to the microphone prompt', async () => {
  const { commands, notifier } = await launchRecorder('undetermined')
  const start = commands.startTake()
  expect(notifier.showTakeStatus).not.toHaveBeenCalled()
  await start
  expect(notifier.showTakeStatus).toHaveBeenCalled()
})

test('the foreground service starts on the tap, before the input opens', async () => {
  const { commands, notifier } = await launchRecorder()
  const start = commands.startTake()
  expect(notifier.showTakeStatus).toHaveBeenCalled()
  await start
})

test('the foreground service waits until the app is visible', async () => {
  const { commands, device, notifier } = await launchRecorder()
  device.setInForeground(false)
  await commands.startTake()
  expect(notifier.showTakeStatus).not.toHaveBeenCalled()
  device.setInForeground(true)
  await expect.poll(() => notifier.showTakeStatus).toHaveBeenCalled()
})

test('a foreground service that the system refused is requested again', async () => {
  const { commands, device, notifier } = await launchRecorder()
  notifier.showTakeStatus.mockRejectedValue(new Error('start not allowed'))
  await commands.startTake()
  notifier.showTakeStatus.mockClear()
  device.setInForeground(true)
  await expect.poll(() => notifier.showTakeStatus).toHaveBeenCalled()
})

test('a start that fails stops the foreground service', async () => {
  const { audioEngine, commands, notifier } = await launchRecorder()
  audioEngine.freeBytes = 0
  await commands.startTake()
  expect(notifier.hideTakeStatus).toHaveBeenCalledAfter(notifier.showTakeStatus)
})

test('the background timer notifies low space while the phone is locked', async () => {
  const { audioEngine, clock, commands, device, notifier } =
    await launchRecorder()
  await commands.startTake()
  device.setInForeground(false)
  audioEngine.freeBytes = 150e6
  const [handleTick] = clock.startBackgroundInterval.mock.lastCall
  await handleTick()
  expect(notifier.showAlert).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({
      body: expect.stringContaining('Low on space'),
      isAudible: false,
    })
  )
})
