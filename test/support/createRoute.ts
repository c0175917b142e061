import type { InputRoute } from '@/types/inputRoute'
import { createScriptedRoute } from './scripted/scriptedInputs'

/** The bottom mic at 48 kHz mono in a confirmed measurement mode, with `changes` applied. */
export function createRoute(changes: Partial<InputRoute> = {}): InputRoute {
  const request = {
    portId: 'bottom',
    sampleRateHz: 48000,
    channels: 1,
    unprocessed: true,
  } as const
  return { ...createScriptedRoute(request, true), ...changes }
}
