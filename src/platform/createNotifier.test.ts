import { setImmediate } from 'node:timers/promises'
import { expect, test, vi } from 'vitest'
import { createNotifier } from './createNotifier'

const MICROPHONE_SERVICE_TYPE = 128
const content = { title: 'Recording', body: 'Back mic', channelName: 'Takes' }

function createSubject({ isAndroid = true } = {}) {
  const items = new Map()
  const notifee = {
    registerForegroundService: vi.fn(),
    onBackgroundEvent: vi.fn(),
    requestPermission: vi.fn(),
    createChannel: vi.fn(({ id }) => setImmediate(id)),
    displayNotification: vi.fn(),
    stopForegroundService: vi.fn(),
  }
  const notifier = createNotifier({
    isAndroid,
    keyValueStorage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
    },
    library: {
      default: notifee,
      AndroidImportance: { LOW: 2, HIGH: 4 },
      AndroidForegroundServiceType: {
        FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE_SERVICE_TYPE,
      },
    },
  })
  return { notifee, notifier }
}

test('the take status starts a foreground service of the microphone type', async () => {
  const { notifee, notifier } = createSubject()
  await notifier.showTakeStatus(content)
  expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [MICROPHONE_SERVICE_TYPE],
  })
})

test('the service task stays pending until the status is hidden', async () => {
  const { notifee, notifier } = createSubject()
  const onSettled = vi.fn()
  await notifier.showTakeStatus(content)
  notifee.registerForegroundService.mock.calls[0][0]().then(onSettled)
  await setImmediate()
  expect(onSettled).not.toHaveBeenCalled()
  await notifier.hideTakeStatus()
  expect(onSettled).toHaveBeenCalled()
})

test('a service task that starts after the status is hidden ends at once', async () => {
  const { notifee, notifier } = createSubject()
  await notifier.showTakeStatus(content)
  await notifier.hideTakeStatus()
  const runServiceTask = notifee.registerForegroundService.mock.calls[0][0]
  await expect(runServiceTask()).resolves.toBeUndefined()
})

test('a slow status update cannot restart the service after the take', async () => {
  const { notifee, notifier } = createSubject()
  await Promise.all([
    notifier.showTakeStatus(content),
    notifier.hideTakeStatus(),
  ])
  expect(notifee.displayNotification).toHaveBeenCalledBefore(
    notifee.stopForegroundService
  )
})

test('an Android alert during capture has no sound or vibration', async () => {
  const { notifee, notifier } = createSubject()
  await notifier.showAlert({ ...content, isAudible: false })
  const { vibration, sound } = notifee.createChannel.mock.calls[0][0]
  expect({ vibration, sound }).toEqual({ vibration: false, sound: undefined })
})

test.each([
  [false, undefined],
  [true, 'default'],
])(
  'an iOS alert with isAudible %s has the sound %s',
  async (isAudible, sound) => {
    const { notifee, notifier } = createSubject({ isAndroid: false })
    await notifier.showAlert({ ...content, isAudible })
    expect(notifee.displayNotification.mock.calls[0][0].ios.sound).toBe(sound)
  }
)

test('a mic name stays text in an Android notification', async () => {
  const { notifee, notifier } = createSubject()
  await notifier.showTakeStatus({ ...content, body: 'B&O <3' })
  expect(notifee.displayNotification.mock.calls[0][0].body).toBe(
    'B&amp;O &lt;3'
  )
})

test('the permission is requested once', async () => {
  const { notifee, notifier } = createSubject()
  await notifier.requestPermission()
  await notifier.requestPermission()
  expect(notifee.requestPermission).toHaveBeenCalledOnce()
})
