import type { TFunction } from 'i18next'
import type { AudioFormat } from '@/types/audioFormat'

/** A one-line summary, such as "FLAC 24/96 stereo" or "AAC 128 kbps mono". */
export function formatAudioFormat(t: TFunction, format: AudioFormat): string {
  const channels = t(`format.channelCounts.${format.channels}`).toLowerCase()
  if (format.container === 'aac') {
    return t('format.aacSummary', { kbps: format.bitrateKbps, channels })
  }
  return t('format.losslessSummary', {
    container: format.container.toUpperCase(),
    bits: format.bitDepth,
    kilohertz: format.sampleRateHz / 1000,
    channels,
  })
}
