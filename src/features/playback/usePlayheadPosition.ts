import { useEffect } from 'react'
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import type { PlaybackState } from './createPlaybackStore'

/** Twice the interval of position events, so that a late one does not stall the playhead. */
const EXTRAPOLATION_MS = 500

/** The position from 0 to 1, extrapolated on the UI thread between position events. */
export function usePlayheadPosition(
  { status, positionMs, endMs }: PlaybackState,
  durationMs: number
): SharedValue<number> {
  const position = useSharedValue(0)

  useEffect(() => {
    if (durationMs === 0) return
    if (status !== 'playing') return position.set(positionMs / durationMs)
    const targetMs = Math.min(endMs, positionMs + EXTRAPOLATION_MS)
    position.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(positionMs / durationMs, { duration: 0 }),
        withTiming(targetMs / durationMs, {
          duration: targetMs - positionMs,
          easing: Easing.linear,
        })
      )
    )
  }, [position, status, positionMs, endMs, durationMs])

  return position
}
