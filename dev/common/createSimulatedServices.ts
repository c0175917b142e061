import type { Clock } from '@/services/Clock'
import type { Device } from '@/services/Device'
import type { Services } from '@/services/Services'
import { createAudioEngine } from '../../modules/audio-engine/src/createAudioEngine'
import { createCoreFileOperations } from '../../modules/audio-engine/src/createCoreFileOperations'
import type { NativeClient } from '../../modules/audio-engine/src/createNativeClient'
import { createStreetLookup } from './createStreetLookup'
import type { PhoneConnection } from './SystemCalls'
import { getPhoneDate, isAppInForeground } from './world'

/** The services that need no browser. */
export type SimulatedServices = Omit<Services, 'audioPlayer' | 'fileSharing'>

function createClock({ store }: PhoneConnection): Clock {
  return {
    getCurrentDate: () => getPhoneDate(store.getState().world),
    startBackgroundInterval(callback, intervalMs) {
      const interval = setInterval(callback, intervalMs)
      return () => clearInterval(interval)
    },
  }
}

function createDevice(
  { store, callSystem }: PhoneConnection,
  languageTags: readonly string[]
): Device {
  return {
    getLanguageTags: () => [...languageTags],
    isInForeground: () => isAppInForeground(store.getState().world),
    addForegroundListener: (listener) =>
      store.subscribe(({ world }, previous) => {
        const isInForeground = isAppInForeground(world)
        if (isInForeground !== isAppInForeground(previous.world)) {
          listener(isInForeground)
        }
      }),
    openAppSettings: () => callSystem('openSystemApp', 'settings'),
    openRecordingsDirectory: () => callSystem('openSystemApp', 'files'),
    // The simulated phone has no launch screen.
    hideLaunchScreen: () => {},
  }
}

export function createSimulatedServices(
  connection: PhoneConnection,
  nativeClient: NativeClient,
  languageTags: readonly string[]
): SimulatedServices {
  const { store, callSystem } = connection
  return {
    audioEngine: createAudioEngine(nativeClient),
    clock: createClock(connection),
    device: createDevice(connection, languageTags),
    fileStore: {
      ...createCoreFileOperations(nativeClient),
      getDirectories: () => callSystem('getDirectories'),
      listDirectory: (path) => callSystem('listDirectory', path),
      createDirectory: (path) => callSystem('createDirectory', path),
      removePath: (path) => callSystem('removePath', path),
    },
    keyValueStorage: {
      getItem: (key) => callSystem('getItem', key),
      setItem: (key, value) => callSystem('setItem', key, value),
    },
    notifier: {
      // The world's notificationPermission is the answer, so there is no prompt.
      requestPermission: async () => {},
      showTakeStatus: (content) => callSystem('showTakeStatus', content),
      hideTakeStatus: () => callSystem('hideTakeStatus'),
      showAlert: (content) => callSystem('showAlert', content),
    },
    streetLookup: createStreetLookup(() => store.getState().world),
  }
}
