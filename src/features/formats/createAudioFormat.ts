import type {
  AudioFormat,
  ChannelCount,
  FormatOptions,
} from '@/types/audioFormat'

const MAX_AAC_SAMPLE_RATE_HZ = 48000

/** Keeps the options that apply to the container. */
export function createAudioFormat(
  { container, sampleRateHz, bitDepth, bitrateKbps }: FormatOptions,
  channels: ChannelCount
): AudioFormat {
  if (container !== 'aac') {
    return { container, sampleRateHz, bitDepth, bitrateKbps: null, channels }
  }
  return {
    container,
    sampleRateHz:
      sampleRateHz > MAX_AAC_SAMPLE_RATE_HZ
        ? MAX_AAC_SAMPLE_RATE_HZ
        : sampleRateHz,
    bitDepth: null,
    bitrateKbps,
    channels,
  }
}
