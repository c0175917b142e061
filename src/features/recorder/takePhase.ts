import type { TakeEvent } from '@/types/takeEvent'

export type CapturePhase = 'recording' | 'paused' | 'interrupted'

export type TakePhase =
  'idle' | 'starting' | CapturePhase | 'saving' | 'saveFailed'

export function isCapturePhase(phase: TakePhase): phase is CapturePhase {
  return phase === 'recording' || phase === 'paused' || phase === 'interrupted'
}

/** True from the tap on Record until the take is saved. */
export function selectIsTakeActive(state: { phase: TakePhase }): boolean {
  return state.phase !== 'idle'
}

/** The events are ordered, whereas a reply and an event may overtake each other. */
export function getCaptureState(events: TakeEvent[]): CapturePhase | 'stopped' {
  let state: CapturePhase = 'recording'
  for (const { type } of events) {
    if (type === 'stopped') return type
    if (type === 'paused' || type === 'interrupted') state = type
    if (type === 'resumed') state = 'recording'
  }
  return state
}
