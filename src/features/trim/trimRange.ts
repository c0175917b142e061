import type { Take } from '@/types/take'
import { clampNumber } from '@/utils/clampNumber'

/** `toFrame` is exclusive. */
export type FrameRange = { fromFrame: number; toFrame: number }
export type RangeEdge = keyof FrameRange

/** The frames in a tenth of a second: the precision of an edge, and the shortest selection. */
export function getStepFrameCount({
  sampleRateHz,
}: Pick<Take, 'sampleRateHz'>): number {
  return sampleRateHz / 10
}

/** Moves one edge to the step nearest to `frame`, inside the take and clear of the other edge. */
export function moveRangeEdge(
  take: Pick<Take, 'sampleRateHz' | 'frameCount'>,
  range: FrameRange,
  edge: RangeEdge,
  frame: number
): FrameRange {
  const step = getStepFrameCount(take)
  const snappedFrame =
    frame >= take.frameCount ? take.frameCount : Math.round(frame / step) * step
  if (edge === 'toFrame') {
    return {
      ...range,
      toFrame: clampNumber(
        snappedFrame,
        range.fromFrame + step,
        take.frameCount
      ),
    }
  }
  const maxFromFrame = Math.max(
    0,
    (Math.floor(range.toFrame / step) - 1) * step
  )
  return { ...range, fromFrame: clampNumber(snappedFrame, 0, maxFromFrame) }
}
