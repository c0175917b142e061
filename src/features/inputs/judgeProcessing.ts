import type { InputRoute } from '@/types/inputRoute'
import type { ProcessingVerdict } from '@/types/take'
import type { TakeInput } from './createTakeInputStore'

type Reason = Extract<ProcessingVerdict, { status: 'mayApply' }>['reason']

export function isMinimalProcessingMode(systemMode: string | null): boolean {
  return systemMode === 'measurement' || systemMode === 'unprocessed'
}

/** A built-in capsule is omnidirectional; any other pattern is computed from several. */
export function hasComputedPattern(route: InputRoute): boolean {
  const pattern = route.polarPattern ?? 'omnidirectional'
  return route.portKind === 'builtIn' && pattern !== 'omnidirectional'
}

function findReason(route: InputRoute, hasMicConflict: boolean): Reason | null {
  const effects = [
    route.gainControl,
    route.noiseSuppression,
    route.echoCancellation,
    route.otherEffects,
  ]
  if (route.portKind === 'bluetooth') return 'bluetooth'
  if (route.supportsUnprocessed === false) return 'unsupported'
  if (route.systemMode === null) return 'notReported'
  if (!isMinimalProcessingMode(route.systemMode)) {
    return hasMicConflict ? 'micConflict' : 'modeRefused'
  }
  if (effects.includes(true)) return 'effectsActive'
  if (hasComputedPattern(route)) return 'directionalPattern'
  // iOS reports its mode and no effects. Android accepts "unprocessed" whether or not it works,
  // so there the declared support and every effect must have been read too.
  const isFullyReported =
    route.supportsUnprocessed === true && !effects.includes(null)
  if (route.systemMode === 'unprocessed' && !isFullyReported) {
    return 'notReported'
  }
  return null
}

/**
 * The verdict on what the system reported. `hasMicConflict` says that the mode was given up to
 * keep the chosen mic; it changes only the reason.
 */
export function judgeProcessing(
  route: InputRoute,
  measurementMode: boolean,
  hasMicConflict = false
): ProcessingVerdict {
  if (!measurementMode) return { status: 'off' }
  const reason = findReason(route, hasMicConflict)
  return reason ? { status: 'mayApply', reason } : { status: 'confirmed' }
}

export function judgeTakeInput({ route, choice, conflict }: TakeInput) {
  return judgeProcessing(route, choice.measurementMode, conflict === 'mic')
}
