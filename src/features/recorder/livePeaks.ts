const INITIAL_BUCKETS_PER_SECOND = 10
const MAX_BUCKET_COUNT = 256

/** The waveform of a running take, in bounded memory. A span that was not reported stays at 0. */
export type LivePeaks = { framesPerBucket: number; buckets: number[] }

export function createLivePeaks(sampleRateHz: number): LivePeaks {
  return {
    framesPerBucket: sampleRateHz / INITIAL_BUCKETS_PER_SECOND,
    buckets: [],
  }
}

function halveResolution({ framesPerBucket, buckets }: LivePeaks): LivePeaks {
  return {
    framesPerBucket: framesPerBucket * 2,
    buckets: Array.from({ length: Math.ceil(buckets.length / 2) }, (_, index) =>
      Math.max(...buckets.slice(2 * index, 2 * index + 2))
    ),
  }
}

/** Adds the peak of the audio that ends at `frameCount`. Returns `peaks` itself if unchanged. */
export function addLivePeak(
  peaks: LivePeaks,
  frameCount: number,
  peak: number
): LivePeaks {
  const index = Math.max(0, Math.round(frameCount / peaks.framesPerBucket) - 1)
  if (index >= MAX_BUCKET_COUNT) {
    return addLivePeak(halveResolution(peaks), frameCount, peak)
  }
  if ((peaks.buckets[index] ?? -1) >= peak) return peaks
  const buckets = Array.from(
    { length: Math.max(index + 1, peaks.buckets.length) },
    (_, bucketIndex) => peaks.buckets[bucketIndex] ?? 0
  )
  buckets[index] = peak
  return { ...peaks, buckets }
}

/** `filePeaks` are spread evenly over `frameCount` frames. */
export function mergeFilePeaks(
  peaks: LivePeaks,
  filePeaks: number[],
  frameCount: number
): LivePeaks {
  return filePeaks.reduce(
    (merged, peak, index) =>
      addLivePeak(merged, ((index + 1) * frameCount) / filePeaks.length, peak),
    peaks
  )
}
