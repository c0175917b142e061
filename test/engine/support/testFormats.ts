import type { AudioFormat, Container } from '@/types/audioFormat'

/** 48 kHz stereo, which all four containers can hold. */
export function getTestFormat(container: Container): AudioFormat {
  const isAac = container === 'aac'
  return {
    container,
    sampleRateHz: 48000,
    channels: 2,
    bitDepth: isAac ? null : 24,
    bitrateKbps: isAac ? 192 : null,
  }
}
