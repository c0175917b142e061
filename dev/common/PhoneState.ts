import { createStore, type StoreApi } from 'zustand/vanilla'
import type { NotificationContent } from '@/services/Notifier'
import { DEFAULT_WORLD, type World } from './world'

type OpenInput = {
  /** A MicId, or the device id of one of the computer's microphones. */
  micId: string
  isTakeActive: boolean
}

type ReceivedFile = {
  fileName: string
  mimeType: string
  /** The receiver's copy. Null when the file was gone before the receiver read it. */
  copyPath: string | null
}

/** The world, and what can be observed of the phone from outside the app. */
export type PhoneState = {
  world: World
  /** Increases with each change of the world. */
  worldRevision: number
  /** The id of the app's engine-host process. Null while the app is closed. */
  processId: number | null
  soundFileName: string | null
  openInputs: OpenInput[]
  takeNotification: NotificationContent | null
  alerts: (NotificationContent & { isAudible: boolean })[]
  receivedFiles: ReceivedFile[]
}

export type PhoneStore = StoreApi<PhoneState>

export function createPhoneStore(): PhoneStore {
  return createStore<PhoneState>(() => ({
    world: DEFAULT_WORLD,
    worldRevision: 0,
    processId: null,
    soundFileName: null,
    openInputs: [],
    takeNotification: null,
    alerts: [],
    receivedFiles: [],
  }))
}
