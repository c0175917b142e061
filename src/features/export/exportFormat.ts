import type { AudioFormat, Container, FormatOptions } from '@/types/audioFormat'
import type { Settings } from '@/types/settings'
import { createAudioFormat } from '../formats/createAudioFormat'

export const MIME_TYPES: Record<Container, string> = {
  wav: 'audio/x-wav',
  flac: 'audio/flac',
  alac: 'audio/mp4',
  aac: 'audio/mp4',
}

export function getInitialExportOptions(
  source: AudioFormat,
  settings: Settings
): FormatOptions {
  return {
    container: source.container,
    sampleRateHz: source.sampleRateHz,
    bitDepth: source.bitDepth ?? 16,
    bitrateKbps: source.bitrateKbps ?? settings.defaultBitrateKbps,
  }
}

/** The AAC form has no rate field, so a rate chosen for another container must not apply. */
export function createExportFormat(
  source: AudioFormat,
  options: FormatOptions
): AudioFormat {
  const { sampleRateHz } = options.container === 'aac' ? source : options
  return createAudioFormat({ ...options, sampleRateHz }, source.channels)
}

/** Whether `target` has room for more detail than `source` holds. */
export function isUpwardConversion(
  source: AudioFormat,
  target: AudioFormat
): boolean {
  if (source.bitrateKbps !== null) {
    return (
      target.bitrateKbps === null || target.bitrateKbps > source.bitrateKbps
    )
  }
  return (
    target.sampleRateHz > source.sampleRateHz ||
    (source.bitDepth === 16 && target.bitDepth === 24)
  )
}
