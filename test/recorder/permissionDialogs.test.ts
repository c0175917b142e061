import { describe, expect, test } from 'vitest'
import { launchApp } from './RecorderApp'

/**
 * A first launch on Android, which reports the app as in the background while a permission dialog
 * is open. The app returns to the foreground only when a test calls `returnToApp`.
 */
async function launchWithDialogs(microphonePromptAnswer = 'granted') {
  const app = await launchApp({
    phoneModel: 'android',
    microphonePermission: 'undetermined',
    microphonePromptAnswer,
  })
  const { audioEngine, notifier } = app.stores.services
  const openDialogs = []

  function addDialog(requestPermission) {
    return async () => {
      await app.phone.updateWorld({ foregroundApp: 'settings' })
      await new Promise((resolve) => openDialogs.push(resolve))
      return requestPermission()
    }
  }
  audioEngine.requestMicrophonePermission = addDialog(
    audioEngine.requestMicrophonePermission
  )
  notifier.requestPermission = addDialog(notifier.requestPermission)

  return {
    app,
    openDialogs,
    waitForDialog: () => expect.poll(() => openDialogs).toHaveLength(1),
    answerDialog: () => openDialogs.pop()(),
    returnToApp: () => app.phone.updateWorld({ foregroundApp: 'baretake' }),
  }
}

describe.each(['before', 'after'])(
  'when the app returns to the foreground %s a dialog’s answer arrives',
  (order) => {
    /** Answers the `dialogCount` dialogs that `command` opens, and waits for it to finish. */
    async function answerDialogs(dialogs, dialogCount, command) {
      for (let index = 0; index < dialogCount; index++) {
        await dialogs.waitForDialog()
        if (order === 'before') await dialogs.returnToApp()
        dialogs.answerDialog()
      }
      await command
      await dialogs.returnToApp()
    }

    test('the Mic Picker meters the mics', async () => {
      const dialogs = await launchWithDialogs()
      const { app } = dialogs
      app.openPicker()
      const { requestPermission } = app.stores.inputs.list.getState()
      await answerDialogs(dialogs, 1, requestPermission())
      await expect.poll(() => app.getRowChannels('bottom')).toHaveLength(1)
    })

    test('the Record screen meters its mic', async () => {
      const dialogs = await launchWithDialogs()
      const { app } = dialogs
      app.stores.inputs.addConsumer('recordScreen')
      await answerDialogs(dialogs, 2, app.recorder.requestPermissions())
      await expect
        .poll(() => app.takeInput.meter.getState().channels)
        .toHaveLength(1)
    })

    test('the first take gets its foreground service', async () => {
      const dialogs = await launchWithDialogs()
      const { app } = dialogs
      await answerDialogs(dialogs, 2, app.recorder.startTake())
      await expect
        .poll(() => app.phone.getState().takeNotification)
        .toMatchObject({ title: 'Recording' })
    })

    test('the first take is saved with its file', async () => {
      const dialogs = await launchWithDialogs()
      const { app } = dialogs
      await answerDialogs(dialogs, 2, app.recorder.startTake())
      await app.phone.fastForward(1000)
      await app.stopTake()
      expect(app.stores.takes.getState()).toMatchObject({
        takes: [{ status: 'complete' }],
        missingTakeIds: new Set(),
      })
    })

    test('a refusal is not followed by another dialog', async () => {
      const dialogs = await launchWithDialogs('denied')
      const { app, openDialogs } = dialogs
      const { list } = app.stores.inputs
      await answerDialogs(dialogs, 1, app.recorder.requestPermissions())
      await list.getState().refreshInputs()
      expect(list.getState().permission).toBe('denied')
      expect(openDialogs).toEqual([])
    })
  }
)

test('no input is open under the notification dialog', async () => {
  const { app, waitForDialog } = await launchWithDialogs()
  await app.phone.updateWorld({ microphonePermission: 'granted' })
  await app.stores.inputs.list.getState().refreshInputs()
  await app.openRecordScreen()
  void app.recorder.requestPermissions()
  await waitForDialog()
  await expect.poll(() => app.openMicIds).toEqual([])
})

test('a refresh before the audio file exists does not mark the take as missing', async () => {
  const app = await launchApp()
  const { takes, services } = app.stores
  const { startTake } = services.audioEngine
  services.audioEngine.startTake = async (request) => {
    await takes.getState().refreshTakes()
    return startTake(request)
  }
  await app.recordTake()
  expect([...takes.getState().missingTakeIds]).toEqual([])
})
