import type { TFunction } from 'i18next'
import { formatSampleRate } from '@/i18n/formatSampleRate'
import type { TakeInput } from '../inputs/createTakeInputStore'

function describeRateChange(
  t: TFunction,
  { choice, format, route }: TakeInput
): string | null {
  const sourceRateHz = route.hardwareSampleRateHz ?? route.sampleRateHz
  const rate = formatSampleRate(t, format.sampleRateHz)
  if (sourceRateHz !== format.sampleRateHz) {
    const sourceRate = formatSampleRate(t, sourceRateHz)
    return t('recorder.notices.resampled', { sourceRate, rate })
  }
  // The AAC form has no rate, so the user did not ask for one.
  if (
    format.container === 'aac' ||
    format.sampleRateHz === choice.format.sampleRateHz
  ) {
    return null
  }
  const requestedRate = formatSampleRate(t, choice.format.sampleRateHz)
  return t('recorder.notices.nearestRate', { requestedRate, rate })
}

function describeBitrateChange(
  t: TFunction,
  { choice, format }: TakeInput
): string | null {
  if (format.bitrateKbps === choice.format.bitrateKbps) return null
  return t('recorder.notices.lowerBitrate', {
    requestedKbps: choice.format.bitrateKbps,
    kbps: format.bitrateKbps,
  })
}

/** How the file differs from the request or the source: said before Record, at Record and in the notes. */
export function describeFormatChanges(
  t: TFunction,
  input: TakeInput
): string[] {
  return [describeRateChange(t, input), describeBitrateChange(t, input)].filter(
    (sentence) => sentence !== null
  )
}
