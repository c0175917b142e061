import type { TFunction } from 'i18next'

export function formatSampleRate(t: TFunction, sampleRateHz: number): string {
  return t('format.kilohertz', { kilohertz: sampleRateHz / 1000 })
}
