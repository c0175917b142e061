import { randomUUID } from 'node:crypto'
import { copyFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import type { SharedFile } from '@/services/FileSharing'
import type { PhoneStore } from '../../common/PhoneState'
import type { Sandbox } from './Sandbox'

const ANDROID_RECEIVER_DELAY_MS = 2000

/** Acts as the app that a file is shared to. As on Android, that phone resolves before it reads. */
export async function receiveSharedFile(
  { path, fileName, mimeType }: SharedFile,
  store: PhoneStore,
  sandbox: Sandbox
): Promise<void> {
  sandbox.checkPath(path)

  async function copySharedFile() {
    const target = join(sandbox.receivedDirectory, randomUUID() + extname(path))
    const copyPath = await copyFile(path, target).then(
      () => target,
      () => null
    )
    store.setState(({ receivedFiles }) => ({
      receivedFiles: [...receivedFiles, { fileName, mimeType, copyPath }],
    }))
  }

  if (store.getState().world.phoneModel === 'android') {
    setTimeout(copySharedFile, ANDROID_RECEIVER_DELAY_MS)
  } else {
    await copySharedFile()
  }
}
