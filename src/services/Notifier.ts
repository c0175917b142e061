export type NotificationContent = {
  title: string
  body: string
  /** The category that Android shows in the app's notification settings. */
  channelName: string
}

export interface Notifier {
  /** Prompts at most once. Recording works whatever the answer. */
  requestPermission(): Promise<void>
  /**
   * Shows or updates the silent notification of a take. On Android the first call starts the
   * foreground service, so the app must then be visible and have the microphone permission.
   */
  showTakeStatus(content: NotificationContent): Promise<void>
  hideTakeStatus(): Promise<void>
  /** `isAudible` must be false while capturing, or the alert would be recorded. */
  showAlert(
    content: NotificationContent & { isAudible: boolean }
  ): Promise<void>
}
