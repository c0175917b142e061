import { expect, test } from 'vitest'
import { launchStores } from '../../../test/support/launchStores'
import { createScriptedServices } from '../../../test/support/scripted/createScriptedServices'

async function launchRecorder() {
  const services = createScriptedServices()
  const stores = await launchStores(services)
  const listStatuses = () =>
    stores.takes.getState().takes.map(({ status }) => status)
  return {
    ...stores,
    services,
    commands: stores.recorder.getState(),
    listStatuses,
  }
}

test('a double tap on Record starts one take', async () => {
  const { commands, listStatuses } = await launchRecorder()
  await Promise.all([commands.startTake(), commands.startTake()])
  expect(listStatuses()).toEqual(['recording'])
})

test('a double tap on Pause pauses once', async () => {
  const { commands, recorder } = await launchRecorder()
  await commands.startTake()
  await Promise.all([commands.pauseTake(), commands.pauseTake()])
  expect(recorder.getState().take.events).toMatchObject([{ type: 'paused' }])
})

test('overlapping Pause, Stop and Resume save the take without an error', async () => {
  const { commands, listStatuses, toasts } = await launchRecorder()
  await commands.startTake()
  await Promise.all([
    commands.pauseTake(),
    commands.stopTake(),
    commands.stopTake(),
    commands.resumeTake(),
  ])
  expect(listStatuses()).toEqual(['complete'])
  expect(toasts.getState().toasts).toEqual([])
})

test('Record uses the stream that the screen already meters', async () => {
  const { commands, inputs, services } = await launchRecorder()
  inputs.addConsumer('recordScreen')
  await expect.poll(() => inputs.takeInput.getState().input).not.toBeNull()
  await commands.startTake()
  expect((await services.audioEngine.getActiveTake()).streamId).toBe(1)
})

test('a take waits until the notification prompt is answered', async () => {
  const { commands, recorder, services } = await launchRecorder()
  let answerPrompt
  services.notifier.requestPermission.mockImplementation(
    () => new Promise((resolve) => (answerPrompt = resolve))
  )
  void commands.requestPermissions()
  const start = commands.startTake()
  await expect.poll(() => answerPrompt).toBeDefined()
  expect(await services.audioEngine.getActiveTake()).toBeNull()
  answerPrompt()
  await start
  expect(recorder.getState().phase).toBe('recording')
})

test('a notification that never appears does not delay the take', async () => {
  const { commands, recorder, services } = await launchRecorder()
  services.notifier.showTakeStatus.mockReturnValue(new Promise(() => {}))
  await commands.startTake()
  expect(recorder.getState().phase).toBe('recording')
})

test('Record without the microphone permission says why and creates no take', async () => {
  const { commands, inputs, listStatuses, services, toasts } =
    await launchRecorder()
  services.audioEngine.permission = 'denied'
  await inputs.list.getState().refreshInputs()
  await commands.startTake()
  expect(toasts.getState().toasts[0].message).toContain(
    'not allowed to use the microphone'
  )
  expect(listStatuses()).toEqual([])
})

test('full notes keep the user’s text, and the segments still hold the switch', async () => {
  const { commands, recorder, services, takes } = await launchRecorder()
  const notes = 'n'.repeat(1995)
  await commands.startTake()
  await takes.getState().updateTake(recorder.getState().take.id, { notes })
  services.audioEngine.recordFrames(4800)
  services.audioEngine.emitRouteChange(1, 'back')
  await commands.stopTake()
  expect(takes.getState().takes[0]).toMatchObject({
    notes,
    segments: [{ inputName: 'Bottom mic' }, { inputName: 'Back mic' }],
  })
})
