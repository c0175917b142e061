import type { AudioFormat } from '@/types/audioFormat'
import type { Settings } from '@/types/settings'
import { createAudioFormat } from '../formats/createAudioFormat'
import { getDefaultFormatOptions } from '../settings/getDefaultFormatOptions'
import type { ComparisonScope, ComparisonState } from './createComparisonStore'
import type { InputListState } from './createInputListStore'
import { findEffectiveInput, type InputDevice } from './inputDevices'
import type { InputChoice } from './negotiateInput'

export type ComparisonPlan = {
  inputs: InputDevice[]
  maxOpenStreams: number
  /** Null when the phone captures all of its inputs at once. */
  scope: ComparisonScope | null
  /** The input that would be recorded in stereo, if any. */
  stereoInputId: string | null
  isUnprocessed: boolean
}

export function getRequestedFormat(
  settings: Settings,
  input: InputDevice | undefined
): AudioFormat {
  const isStereo = settings.preferStereo && (input?.supportsStereo ?? true)
  return createAudioFormat(getDefaultFormatOptions(settings), isStereo ? 2 : 1)
}

/** Null when no input is connected. */
export function planInputChoice(
  inputs: InputDevice[],
  settings: Settings,
  measurementMode: boolean
): InputChoice | null {
  const input = findEffectiveInput(inputs, settings.selectedInputId)
  if (!input) return null
  return { input, format: getRequestedFormat(settings, input), measurementMode }
}

/** Opening a Bluetooth mic drops the earbuds to call quality, so it waits to be selected. */
export function canMeterInput(
  input: InputDevice,
  selectedInput: InputDevice | undefined
): boolean {
  return input.type !== 'bluetooth' || input === selectedInput
}

export function planComparison(
  list: Pick<InputListState, 'inputs' | 'maxOpenStreams'>,
  settings: Settings,
  comparison: Pick<
    ComparisonState,
    'scope' | 'hasSharedStreams' | 'needsProcessing'
  >
): ComparisonPlan {
  const selected = findEffectiveInput(list.inputs, settings.selectedInputId)
  const inputs = list.inputs.filter((input) => canMeterInput(input, selected))
  const maxOpenStreams = comparison.hasSharedStreams ? 1 : list.maxOpenStreams
  // Each switch to or from Bluetooth takes seconds, so it is visited in turn only on request.
  const defaultScope = selected?.type === 'bluetooth' ? 'selected' : 'all'
  const scope =
    inputs.length > maxOpenStreams ? (comparison.scope ?? defaultScope) : null
  return {
    inputs: selected && scope === 'selected' ? [selected] : inputs,
    maxOpenStreams,
    scope,
    stereoInputId:
      settings.preferStereo && selected?.supportsStereo ? selected.id : null,
    isUnprocessed: !comparison.needsProcessing,
  }
}
