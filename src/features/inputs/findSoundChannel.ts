import type { ChannelReading } from '@/components/meter/meterBallistics'

export type ChannelSide = 'left' | 'right'

const AUDIBLE_DB = -60
const ONE_SIDED_DIFFERENCE_DB = 20
const BALANCED_DIFFERENCE_DB = 10

/**
 * The side that carries the sound alone, or null if both do. Silence and borderline differences
 * keep `previousSide`, so that the notice does not flicker.
 */
export function findSoundChannel(
  [left, right]: ChannelReading[],
  previousSide: ChannelSide | null
): ChannelSide | null {
  if (!left || !right) return null
  if (Math.max(left.holdDb, right.holdDb) < AUDIBLE_DB) return previousSide
  const differenceDb = Math.abs(left.holdDb - right.holdDb)
  if (differenceDb < BALANCED_DIFFERENCE_DB) return null
  if (differenceDb < ONE_SIDED_DIFFERENCE_DB) return previousSide
  return left.holdDb > right.holdDb ? 'left' : 'right'
}
