import { createStore } from 'zustand/vanilla'
import { hasErrorCode } from '@/services/EngineError'
import type { PermissionStatus } from '@/types/permission'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { describeError } from '../describeError'
import type { FeatureDependencies } from '../FeatureDependencies'
import { createInputDevices, type InputDevice } from './inputDevices'

export type InputListState = {
  /** Null until the first refresh. */
  permission: PermissionStatus | null
  inputs: InputDevice[]
  maxOpenStreams: number
  errorMessage: string | null
  refreshInputs(): Promise<void>
  /** Prompts only if the user has never been asked. */
  requestPermission(): Promise<void>
}

/** The microphone permission and the connected inputs. */
export function createInputListStore({ services, t }: FeatureDependencies) {
  const { audioEngine } = services
  const enqueueLoad = createSerialQueue()

  return createStore<InputListState>()((set, get) => {
    async function loadInputs(canPrompt: boolean): Promise<void> {
      try {
        let permission = await audioEngine.getMicrophonePermission()
        if (canPrompt && permission === 'undetermined') {
          permission = await audioEngine.requestMicrophonePermission()
        }
        if (permission !== 'granted') {
          set({ permission, inputs: [], errorMessage: null })
          return
        }
        const { ports, maxOpenStreams } = await audioEngine.listInputs()
        const inputs = createInputDevices(t, ports, get().inputs)
        set({ permission, inputs, maxOpenStreams, errorMessage: null })
      } catch (error) {
        if (hasErrorCode(error, 'denied')) {
          set({ permission: 'denied', inputs: [], errorMessage: null })
        } else {
          set({ errorMessage: describeError(t, error) })
        }
      }
    }

    return {
      permission: null,
      inputs: [],
      maxOpenStreams: 1,
      errorMessage: null,
      refreshInputs: () => enqueueLoad(() => loadInputs(false)),
      requestPermission: () => enqueueLoad(() => loadInputs(true)),
    }
  })
}

export type InputListStore = ReturnType<typeof createInputListStore>
