import type * as Notifee from '@notifee/react-native'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import type { NotificationContent, Notifier } from '@/services/Notifier'
import { createSerialQueue } from '@/utils/createSerialQueue'

const STATUS_ID = 'take-status'
const SILENT_ALERT_ID = 'take-alert-silent'
const AUDIBLE_ALERT_ID = 'take-alert-audible'
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested'
const ANDROID_APPEARANCE = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
}

type NotifierDependencies = {
  library: Pick<
    typeof Notifee,
    'default' | 'AndroidImportance' | 'AndroidForegroundServiceType'
  >
  keyValueStorage: KeyValueStorage
  isAndroid: boolean
}

export function createNotifier({
  library,
  keyValueStorage,
  isAndroid,
}: NotifierDependencies): Notifier {
  const {
    default: notifee,
    AndroidImportance,
    AndroidForegroundServiceType,
  } = library
  // An update that overtook the final hide would restart the foreground service.
  const enqueueStatusChange = createSerialQueue()
  // The service loses its foreground status as soon as this task settles.
  let serviceTask: Promise<void> | undefined
  let finishServiceTask: (() => void) | undefined

  // Notifee delays its first task by 500 ms, and a failed start stops the service before that.
  notifee.registerForegroundService(() => serviceTask ?? Promise.resolve())
  // Notifee requires a handler, although a tap only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve())

  async function displayServiceNotification({
    title,
    body,
    channelName,
  }: NotificationContent) {
    serviceTask ??= new Promise((resolve) => {
      finishServiceTask = resolve
    })
    const channelId = await notifee.createChannel({
      id: STATUS_ID,
      name: channelName,
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    })
    await notifee.displayNotification({
      id: STATUS_ID,
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        ...ANDROID_APPEARANCE,
        channelId,
        ongoing: true,
        onlyAlertOnce: true,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
        ],
      },
    })
  }

  async function stopService() {
    await notifee.stopForegroundService()
    finishServiceTask?.()
    serviceTask = undefined
  }

  return {
    async requestPermission() {
      // Android would prompt again after a first refusal.
      if ((await keyValueStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null)
        return
      await keyValueStorage.setItem(PERMISSION_REQUESTED_KEY, 'true')
      await notifee.requestPermission({
        alert: true,
        sound: true,
        badge: false,
      })
    },

    // iOS has no ongoing notification; its own indicator shows that the mic is in use.
    async showTakeStatus(content) {
      if (isAndroid)
        await enqueueStatusChange(() => displayServiceNotification(content))
    },

    async hideTakeStatus() {
      if (isAndroid) await enqueueStatusChange(stopService)
    },

    async showAlert({ title, body, channelName, isAudible }) {
      const id = isAudible ? AUDIBLE_ALERT_ID : SILENT_ALERT_ID
      const sound = isAudible ? { sound: 'default' } : {}
      if (!isAndroid) {
        await notifee.displayNotification({ id, title, body, ios: sound })
        return
      }
      const channelId = await notifee.createChannel({
        id,
        name: channelName,
        importance: AndroidImportance.HIGH,
        vibration: isAudible,
        ...sound,
      })
      await notifee.displayNotification({
        id,
        title: escapeHtml(title),
        body: escapeHtml(body),
        android: { ...ANDROID_APPEARANCE, channelId },
      })
    },
  }
}

/** Notifee renders Android text as HTML, and users choose the names of their earbuds. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}
