export const WAVEFORM_BAR_COUNT = 64

/**
 * Reduces a file's peaks to bar heights relative to its highest peak, so that a quiet take is
 * visible. The square root keeps detail beside one loud transient.
 */
export function convertPeaksToBarHeights(
  peaks: readonly number[],
  barCount = WAVEFORM_BAR_COUNT
): number[] {
  const highestPeak = Math.max(0, ...peaks)
  return Array.from({ length: barCount }, (_, index) => {
    if (highestPeak === 0) return 0
    const startIndex = Math.floor((index * peaks.length) / barCount)
    const endIndex = Math.ceil(((index + 1) * peaks.length) / barCount)
    return Math.sqrt(
      Math.max(...peaks.slice(startIndex, endIndex)) / highestPeak
    )
  })
}
