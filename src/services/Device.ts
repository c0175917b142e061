export interface Device {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[]
  /** False while the app is in the background or the screen is locked. */
  isInForeground(): boolean
  /** Returns the function that removes the listener. */
  addForegroundListener(listener: (isInForeground: boolean) => void): () => void
  openAppSettings(): Promise<void>
  /** Shows the recordings directory in the system file browser. */
  openRecordingsDirectory(): Promise<void>
  hideLaunchScreen(): void
}
