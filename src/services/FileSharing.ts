export type SharedFile = { path: string; fileName: string; mimeType: string }

export interface FileSharing {
  /** True on Android, where shareFile resolves before the receiver has read the file. */
  readonly resolvesBeforeReceiverReads: boolean
  /** Opens the system save dialog, which copies the file. */
  saveFile(file: SharedFile): Promise<'saved' | 'cancelled'>
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareFile(file: SharedFile): Promise<void>
}
