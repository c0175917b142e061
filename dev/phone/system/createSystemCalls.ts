import type { PhoneStore } from '../../common/PhoneState'
import type { SystemCalls } from '../../common/SystemCalls'
import type { EngineHost } from '../../host/EngineHost'
import type { AudioSystem } from '../audio/AudioSystem'
import { createDirectoryOperations } from './createDirectoryOperations'
import { createKeyValueStorage } from './createKeyValueStorage'
import { receiveSharedFile } from './receiveSharedFile'
import type { Sandbox } from './Sandbox'
import { updateWorld } from './updateWorld'

export function createSystemCalls(
  store: PhoneStore,
  sandbox: Sandbox,
  host: EngineHost,
  audioSystem: AudioSystem
): SystemCalls {
  const getWorld = () => store.getState().world
  const canNotify = () => getWorld().notificationPermission === 'granted'

  return {
    ...createDirectoryOperations(sandbox),
    ...createKeyValueStorage(sandbox.systemDirectory),

    async executeCommand(command, parameters) {
      sandbox.checkCommandPaths(parameters)
      return host.core.executeCommand(command, parameters)
    },
    openDecoder: async (path) => host.openDecoder(sandbox.checkPath(path)),
    closeDecoder: () => host.closeDecoder(),
    decodeFrames: (range) => host.decodeFrames(range),

    getMicrophonePermission: async () => getWorld().microphonePermission,
    async requestMicrophonePermission() {
      const { microphonePermission, microphonePromptAnswer } = getWorld()
      if (microphonePermission === 'undetermined') {
        updateWorld(store, { microphonePermission: microphonePromptAnswer })
      }
      return getWorld().microphonePermission
    },
    listInputs: async () => audioSystem.listInputs(),

    async showTakeStatus(takeNotification) {
      if (canNotify()) store.setState({ takeNotification })
    },
    hideTakeStatus: async () => store.setState({ takeNotification: null }),
    async showAlert(alert) {
      if (!canNotify()) return
      store.setState(({ alerts }) => ({ alerts: [...alerts, alert] }))
    },

    shareFile: (file) => receiveSharedFile(file, store, sandbox),
    openSystemApp: async (name) => updateWorld(store, { foregroundApp: name }),
  }
}
