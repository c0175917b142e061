import { useStore } from 'zustand'
import type { AudioFormat } from '@/types/audioFormat'
import { useResolvedFormat } from '../formats/useResolvedFormat'
import { findEffectiveInput } from '../inputs/inputDevices'
import { getRequestedFormat } from '../inputs/inputPlans'
import { useInputList, useTakeInput } from '../inputs/useInputs'
import { useSettings } from '../settings/useSettings'
import { useStores } from '../StoresContext'
import type { RecorderState } from './RecorderState'
import { selectIsTakeActive } from './takePhase'

/** The take changes ten times a second, so select no more than the component shows. */
export function useRecorder<Slice>(
  selector: (state: RecorderState) => Slice
): Slice {
  return useStore(useStores().recorder, selector)
}

export function useIsTakeActive(): boolean {
  return useRecorder(selectIsTakeActive)
}

export function useRecoveredTakeIds(): string[] {
  return useRecorder((state) => state.recoveredTakeIds)
}

/** The audio written so far, rounded down to whole seconds. */
export function useElapsedMs(): number {
  return useRecorder(({ take }) =>
    take ? 1000 * Math.floor(take.frameCount / take.sampleRateHz) : 0
  )
}

/** The format that is or would be written. With no input open, its rate is the requested one. */
export function useCurrentFormat(): AudioFormat {
  const takeFormat = useRecorder(({ take }) => take?.format)
  const { input } = useTakeInput()
  const { inputs } = useInputList()
  const { settings } = useSettings()
  const defaultFormat = useResolvedFormat(
    getRequestedFormat(
      settings,
      findEffectiveInput(inputs, settings.selectedInputId)
    )
  )
  return takeFormat ?? input?.format ?? defaultFormat
}
