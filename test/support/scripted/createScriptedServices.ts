import { vi } from 'vitest'
import type { Services } from '@/services/Services'
import { createEmitter } from '../../../dev/common/createEmitter'
import { createTemporaryFileStore } from './createTemporaryFileStore'
import { ScriptedAudioEngine } from './ScriptedAudioEngine'
import { ScriptedAudioPlayer } from './ScriptedAudioPlayer'
import { ScriptedFileSharing } from './ScriptedFileSharing'
import { ScriptedStreetLookup } from './ScriptedStreetLookup'

function createDevice() {
  const foregroundChanges = createEmitter<boolean>()
  let isInForeground = true
  return {
    setInForeground(value: boolean) {
      isInForeground = value
      foregroundChanges.emit(value)
    },
    getLanguageTags: () => ['en-GB'],
    isInForeground: () => isInForeground,
    addForegroundListener: (listener) =>
      foregroundChanges.addListener(listener).remove,
    openAppSettings: vi.fn(async () => {}),
    openRecordingsDirectory: vi.fn(async () => {}),
    hideLaunchScreen: vi.fn(),
  }
}

/** Every service, without the core. The date changes only when a test sets `clock.date`. */
export function createScriptedServices() {
  const storedItems = new Map<string, string>()
  const clock = {
    date: new Date(2027, 0, 2, 9, 15),
    getCurrentDate: () => clock.date,
    startBackgroundInterval: vi.fn(() => () => {}),
  }
  return {
    audioEngine: new ScriptedAudioEngine(),
    audioPlayer: new ScriptedAudioPlayer(),
    clock,
    device: createDevice(),
    fileSharing: new ScriptedFileSharing(),
    fileStore: createTemporaryFileStore(),
    keyValueStorage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
    },
    notifier: {
      requestPermission: vi.fn(async () => {}),
      showTakeStatus: vi.fn(async () => {}),
      hideTakeStatus: vi.fn(async () => {}),
      showAlert: vi.fn(async () => {}),
    },
    streetLookup: new ScriptedStreetLookup(clock),
  } satisfies Services
}
