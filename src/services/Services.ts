import type { AudioEngine } from './AudioEngine'
import type { AudioPlayer } from './AudioPlayer'
import type { Clock } from './Clock'
import type { Device } from './Device'
import type { FileSharing } from './FileSharing'
import type { FileStore } from './FileStore'
import type { KeyValueStorage } from './KeyValueStorage'
import type { Notifier } from './Notifier'
import type { StreetLookup } from './StreetLookup'

/** Everything outside the app's own code. An entry point passes it to App. */
export type Services = {
  audioEngine: AudioEngine
  audioPlayer: AudioPlayer
  clock: Clock
  device: Device
  fileSharing: FileSharing
  fileStore: FileStore
  keyValueStorage: KeyValueStorage
  notifier: Notifier
  streetLookup: StreetLookup
}
