import { useTranslation } from 'react-i18next'
import { FactRow } from '@/components/FactRow'
import { Section } from '@/components/Section'
import { Typography } from '@/components/Typography'
import { isUpwardConversion } from '@/features/export/exportFormat'
import { estimateBytesPerSecond } from '@/features/formats/estimateBytesPerSecond'
import { formatByteCount } from '@/i18n/formatByteCount'
import { formatSampleRate } from '@/i18n/formatSampleRate'
import type { AudioFormat } from '@/types/audioFormat'
import type { Take } from '@/types/take'

type ExportEstimateProps = {
  take: Take
  requestedFormat: AudioFormat
  format: AudioFormat
}

export function ExportEstimate({
  take,
  requestedFormat,
  format,
}: ExportEstimateProps) {
  const { t } = useTranslation()
  const estimatedBytes =
    (estimateBytesPerSecond(format) * take.durationMs) / 1000
  const isAac = format.container === 'aac'
  const cautions = [
    format.bitrateKbps !== requestedFormat.bitrateKbps &&
      t('library.export.bitrateLowered', { kbps: format.bitrateKbps }),
    isAac &&
      format.sampleRateHz !== take.sampleRateHz &&
      t('library.export.rateLowered', {
        rate: formatSampleRate(t, format.sampleRateHz),
      }),
    isAac && take.container === 'aac' && t('library.export.reencoded'),
    isUpwardConversion(take, format) && t('library.export.gainsNothing'),
  ].filter((caution) => caution !== false)
  return (
    <Section>
      <FactRow
        label={t('library.export.estimatedSize')}
        value={formatByteCount(t, estimatedBytes)}
      />
      {cautions.map((caution) => (
        <Typography key={caution} variant="caption" color="cautionInk">
          {caution}
        </Typography>
      ))}
    </Section>
  )
}
