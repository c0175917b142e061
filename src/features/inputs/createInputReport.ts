import type { TFunction } from 'i18next'
import { formatSampleRate } from '@/i18n/formatSampleRate'
import type { TakeInput } from './createTakeInputStore'
import { getSourceChannels } from './fitFormatToRoute'
import { hasComputedPattern, isMinimalProcessingMode } from './judgeProcessing'

const EFFECTS = [
  'gainControl',
  'noiseSuppression',
  'echoCancellation',
  'otherEffects',
] as const

export type ReportRow = {
  fact:
    'mic' | 'rate' | 'channels' | 'mode' | 'pattern' | (typeof EFFECTS)[number]
  asked: string
  /** Null when the system does not report it. */
  granted: string | null
  isRefused: boolean
}

/** A value that the app does not know is shown as the system gave it. */
function describeSystemValue(t: TFunction, value: string | null) {
  return value === null
    ? null
    : t(`inputs.report.systemValues.${value}`, { defaultValue: value })
}

function describeHardwareRate(t: TFunction, { route }: TakeInput) {
  if (route.hardwareSampleRateHz === null) return null
  const hardware = formatSampleRate(t, route.hardwareSampleRateHz)
  if (route.hardwareSampleRateHz === route.sampleRateHz) return hardware
  const delivered = formatSampleRate(t, route.sampleRateHz)
  return t('inputs.report.converted', { hardware, delivered })
}

function listSourceRows(
  t: TFunction,
  input: TakeInput,
  routedMicName: string
): ReportRow[] {
  const { route, choice } = input
  const { sampleRateHz, channels } = choice.format
  const sourceChannels = getSourceChannels(route) === 1 ? 1 : 2
  return [
    {
      fact: 'mic',
      asked: choice.input.name,
      granted: routedMicName,
      isRefused: routedMicName !== choice.input.name,
    },
    {
      fact: 'rate',
      asked: formatSampleRate(t, sampleRateHz),
      granted: describeHardwareRate(t, input),
      isRefused: (route.hardwareSampleRateHz ?? sampleRateHz) !== sampleRateHz,
    },
    {
      fact: 'channels',
      asked: t(`format.channelCounts.${channels}`),
      granted: t(`format.channelCounts.${sourceChannels}`),
      isRefused: sourceChannels < channels,
    },
  ]
}

function listProcessingRows(
  t: TFunction,
  { route, choice: { measurementMode } }: TakeInput
): ReportRow[] {
  const any = t('inputs.report.any')
  const asksForOmni = measurementMode && route.portKind === 'builtIn'
  return [
    {
      fact: 'mode',
      asked: measurementMode ? t('inputs.report.minimalMode') : any,
      granted: describeSystemValue(t, route.systemMode),
      isRefused: measurementMode && !isMinimalProcessingMode(route.systemMode),
    },
    {
      fact: 'pattern',
      asked: asksForOmni
        ? t('inputs.report.systemValues.omnidirectional')
        : any,
      granted: describeSystemValue(t, route.polarPattern),
      isRefused: asksForOmni && hasComputedPattern(route),
    },
    ...EFFECTS.map((effect) => ({
      fact: effect,
      asked: measurementMode ? t('common.off') : any,
      granted:
        route[effect] === null
          ? null
          : t(route[effect] ? 'common.on' : 'common.off'),
      isRefused: measurementMode && route[effect] === true,
    })),
  ]
}

/** What was asked of the system, against what was read back. */
export function createInputReport(
  t: TFunction,
  input: TakeInput,
  routedMicName: string
): ReportRow[] {
  return [
    ...listSourceRows(t, input, routedMicName),
    ...listProcessingRows(t, input),
  ]
}
