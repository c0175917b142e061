import type { SharedFile } from '@/services/FileSharing'
import type { FileStore } from '@/services/FileStore'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import type { Notifier } from '@/services/Notifier'
import type { CoreFileOperations } from '../../modules/audio-engine/src/createCoreFileOperations'
import type { Spec as CoreModule } from '../../modules/audio-engine/src/NativeAudioCore'
import type { Spec as PlatformModule } from '../../modules/audio-engine/src/NativeAudioPlatform'
import type { FrameRange } from '../host/EngineHost'
import type { PhoneStore } from './PhoneState'

export type DirectoryOperations = Omit<FileStore, keyof CoreFileOperations>

/** What a running app can ask of the simulated phone. */
export type SystemCalls = Pick<CoreModule, 'executeCommand'> &
  Pick<
    PlatformModule,
    'getMicrophonePermission' | 'requestMicrophonePermission' | 'listInputs'
  > &
  DirectoryOperations &
  KeyValueStorage &
  Omit<Notifier, 'requestPermission'> & {
    openDecoder(path: string): Promise<void>
    closeDecoder(): Promise<void>
    decodeFrames(range: FrameRange): Promise<Uint8Array>
    shareFile(file: SharedFile): Promise<void>
    openSystemApp(name: 'settings' | 'files'): Promise<void>
  }

export type SystemEvent =
  { type: 'coreEvent'; json: string } | { type: 'inputsChanged' }

/** One launch of the app: direct calls under Node, a WebSocket in the browser. */
export type PhoneConnection = {
  store: PhoneStore
  callSystem<Name extends keyof SystemCalls>(
    name: Name,
    ...parameters: Parameters<SystemCalls[Name]>
  ): ReturnType<SystemCalls[Name]>
  addEventListener(listener: (event: SystemEvent) => void): { remove(): void }
}
