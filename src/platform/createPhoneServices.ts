import * as Notifee from '@notifee/react-native'
import AsyncStorage from '@react-native-async-storage/async-storage'
import Geolocation from '@react-native-community/geolocation'
import * as DocumentPicker from '@react-native-documents/picker'
import { AppState, Linking, Platform } from 'react-native'
import * as AudioApi from 'react-native-audio-api'
import BackgroundTimer from 'react-native-background-timer'
import BlobUtil from 'react-native-blob-util'
import BootSplash from 'react-native-bootsplash'
import { getLocales } from 'react-native-localize'
import Share from 'react-native-share'
import type { Services } from '@/services/Services'
import { createAudioEngine } from '../../modules/audio-engine/src/createAudioEngine'
import { createCoreFileOperations } from '../../modules/audio-engine/src/createCoreFileOperations'
import { createNativeClient } from '../../modules/audio-engine/src/createNativeClient'
import NativeAudioCore from '../../modules/audio-engine/src/NativeAudioCore'
import NativeAudioPlatform from '../../modules/audio-engine/src/NativeAudioPlatform'
import NativeGeocoder from '../../modules/street-lookup/src/NativeGeocoder'
import { createClock } from './createClock'
import { createFileSharing } from './createFileSharing'
import { createFileStore } from './createFileStore'
import { createForegroundState } from './createForegroundState'
import { createNotifier } from './createNotifier'
import { createStreetLookup } from './createStreetLookup'
import { createAudioOutput } from './playback/createAudioOutput'
import { createAudioPlayer } from './playback/createAudioPlayer'

/** The only file that imports the phone-only libraries. Each adapter has its library passed in. */
export function createPhoneServices() {
  const isAndroid = Platform.OS === 'android'
  const client = createNativeClient({
    core: NativeAudioCore,
    platform: NativeAudioPlatform,
  })
  const { audioOutput, AudioOutputHost } = createAudioOutput(AudioApi)

  const services: Services = {
    audioEngine: createAudioEngine(client),
    audioPlayer: createAudioPlayer(client, audioOutput),
    clock: createClock(BackgroundTimer),
    device: {
      ...createForegroundState(AppState),
      getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
      openAppSettings: () => Linking.openSettings(),
      openRecordingsDirectory: () =>
        client.callPlatform((module) => module.openRecordingsDirectory()),
      hideLaunchScreen: () => void BootSplash.hide({ fade: true }),
    },
    fileSharing: createFileSharing({
      documentPicker: DocumentPicker,
      share: Share,
      isAndroid,
    }),
    fileStore: createFileStore({
      fs: BlobUtil.fs,
      coreFileOperations: createCoreFileOperations(client),
      getRecordingsDirectory: () =>
        client.callPlatform((module) => module.getRecordingsDirectory()),
    }),
    keyValueStorage: AsyncStorage,
    notifier: createNotifier({
      library: Notifee,
      keyValueStorage: AsyncStorage,
      isAndroid,
    }),
    streetLookup: createStreetLookup({
      geolocation: Geolocation,
      geocoder: NativeGeocoder,
    }),
  }

  return { services, AudioOutputHost }
}
