export function convertFramesToMs(
  frameCount: number,
  sampleRateHz: number
): number {
  return Math.round((frameCount * 1000) / sampleRateHz)
}

export function convertMsToFrames(
  durationMs: number,
  sampleRateHz: number
): number {
  return Math.round((durationMs * sampleRateHz) / 1000)
}
