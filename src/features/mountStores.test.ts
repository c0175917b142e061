import { expect, test } from 'vitest'
import { createScriptedServices } from '../../test/support/scripted/createScriptedServices'
import { createStores } from './createStores'
import { mountStores } from './mountStores'

async function mountApp(services) {
  const stores = createStores(services)
  const unmountApp = mountStores(stores)
  await expect.poll(() => stores.recorder.getState().isRecovering).toBe(false)
  return { ...stores, unmountApp }
}

async function unmountDuringTake() {
  const app = await mountApp(createScriptedServices())
  await app.recorder.getState().startTake()
  app.unmountApp()
  return app
}

test('the notification follows a take after the app unmounts', async () => {
  const { services } = await unmountDuringTake()
  await services.audioEngine.pauseTake()
  expect(services.notifier.showTakeStatus).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Paused' })
  )
})

test('a take that stops after the app unmounts is saved', async () => {
  const { services, takes } = await unmountDuringTake()
  await services.audioEngine.stopTake()
  await expect.poll(() => services.notifier.hideTakeStatus).toHaveBeenCalled()
  expect(takes.getState().takes).toMatchObject([{ status: 'complete' }])
})

test('the next mount ends the previous recorder’s listeners', async () => {
  const { services, recorder } = await unmountDuringTake()
  await mountApp(services)
  await services.audioEngine.pauseTake()
  expect(recorder.getState().phase).toBe('recording')
})

test('an app on other services leaves the recorder’s listeners running', async () => {
  const { services, recorder } = await unmountDuringTake()
  await mountApp(createScriptedServices())
  await services.audioEngine.pauseTake()
  expect(recorder.getState().phase).toBe('paused')
})
