import type { FileSharing, SharedFile } from '@/services/FileSharing'

/** Records the files that the system dialogs would be given. */
export class ScriptedFileSharing implements FileSharing {
  resolvesBeforeReceiverReads = false
  saveResult: 'saved' | 'cancelled' = 'saved'
  readonly files: SharedFile[] = []

  async saveFile(file: SharedFile) {
    this.files.push(file)
    return this.saveResult
  }

  async shareFile(file: SharedFile) {
    this.files.push(file)
  }
}
