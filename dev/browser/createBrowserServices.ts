import { EngineError } from '@/services/EngineError'
import type { SharedFile } from '@/services/FileSharing'
import type { Services } from '@/services/Services'
import { createNativeClient } from '../../modules/audio-engine/src/createNativeClient'
import { createNativeModules } from '../common/createNativeModules'
import { createSimulatedServices } from '../common/createSimulatedServices'
import { DOWNLOAD_PATH } from '../common/protocol'
import type { PhoneConnection } from '../common/SystemCalls'
import { createBrowserPlayer } from './createBrowserPlayer'

/** Reads the whole file first, because the app may remove it as soon as this resolves. */
async function downloadFile({ path, fileName, mimeType }: SharedFile) {
  const query = new URLSearchParams({ path })
  const response = await fetch(`${DOWNLOAD_PATH}?${query}`)
  if (!response.ok) throw new EngineError('fileNotFound', await response.text())
  const blob = new Blob([await response.blob()], { type: mimeType })
  const link = document.createElement('a')
  link.href = URL.createObjectURL(blob)
  link.download = fileName
  link.click()
  URL.revokeObjectURL(link.href)
  return 'saved' as const
}

export function createBrowserServices(connection: PhoneConnection): Services {
  const nativeClient = createNativeClient(createNativeModules(connection))
  const { phoneModel } = connection.store.getState().world
  return {
    ...createSimulatedServices(connection, nativeClient, navigator.languages),
    audioPlayer: createBrowserPlayer(connection, nativeClient),
    fileSharing: {
      resolvesBeforeReceiverReads: phoneModel === 'android',
      saveFile: downloadFile,
      shareFile: (file) => connection.callSystem('shareFile', file),
    },
  }
}
