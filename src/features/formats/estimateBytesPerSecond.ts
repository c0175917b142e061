import type { AudioFormat } from '@/types/audioFormat'

const LOSSLESS_COMPRESSION_RATIO = 0.6
const BYTES_PER_KILOBIT = 125

export function estimateBytesPerSecond(format: AudioFormat): number {
  if (format.bitDepth === null)
    return (format.bitrateKbps ?? 0) * BYTES_PER_KILOBIT
  const pcmBytesPerSecond =
    (format.sampleRateHz * format.channels * format.bitDepth) / 8
  return format.container === 'wav'
    ? pcmBytesPerSecond
    : pcmBytesPerSecond * LOSSLESS_COMPRESSION_RATIO
}
