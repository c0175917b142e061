import type { FormatOptions } from '@/types/audioFormat'
import type { Settings } from '@/types/settings'

export function getDefaultFormatOptions(settings: Settings): FormatOptions {
  return {
    container: settings.defaultContainer,
    sampleRateHz: settings.defaultSampleRateHz,
    bitDepth: settings.defaultBitDepth,
    bitrateKbps: settings.defaultBitrateKbps,
  }
}
