import { useTranslation } from 'react-i18next'
import { FactRow } from '@/components/FactRow'
import { Section } from '@/components/Section'
import { formatByteCount } from '@/i18n/formatByteCount'
import { formatFullDate } from '@/i18n/formatDate'
import { formatDecibels } from '@/i18n/formatDecibels'
import { formatDuration } from '@/i18n/formatDuration'
import { formatSampleRate } from '@/i18n/formatSampleRate'
import { joinFacts } from '@/i18n/joinFacts'
import type { Take } from '@/types/take'
import type { SampleStatistics } from '@/types/takeEvent'

function PeakRow({ highestPeak, clipCount }: SampleStatistics) {
  const { t } = useTranslation()
  const peak = t('library.detail.dbfs', {
    level: formatDecibels(t, 20 * Math.log10(highestPeak)),
  })
  const hasClips = clipCount > 0
  return (
    <FactRow
      label={t('library.detail.highestPeak')}
      value={joinFacts(
        peak,
        hasClips && t('recorder.clips', { count: clipCount })
      )}
      valueColor={hasClips ? 'recordInk' : 'ink'}
    />
  )
}

export function FactsSection({ take }: { take: Take }) {
  const { t, i18n } = useTranslation()
  return (
    <Section>
      {take.status === 'recovered' && (
        <FactRow
          label={t('library.detail.status')}
          value={t('library.detail.recovered')}
          valueColor="cautionInk"
        />
      )}
      <FactRow
        label={t('format.container')}
        value={t(`format.containers.${take.container}`)}
      />
      <FactRow
        label={t('format.sampleRate')}
        value={formatSampleRate(t, take.sampleRateHz)}
      />
      {take.bitDepth === null ? (
        <FactRow
          label={t('format.bitrate')}
          value={t('format.kbps', { kbps: take.bitrateKbps })}
        />
      ) : (
        <FactRow
          label={t('format.bitDepth')}
          value={t('format.bits', { bits: take.bitDepth })}
        />
      )}
      <FactRow
        label={t('format.channels')}
        value={t(`format.channelCounts.${take.channels}`)}
      />
      <FactRow
        label={t('library.detail.duration')}
        value={formatDuration(take.durationMs)}
      />
      <FactRow
        label={t('library.detail.fileSize')}
        value={formatByteCount(t, take.fileSizeBytes)}
      />
      {take.statistics && <PeakRow {...take.statistics} />}
      {/* Audio from another program has no segments, and its mode is unknown. */}
      {take.segments.length > 0 && (
        <FactRow
          label={t('library.detail.measurementMode')}
          value={t(take.measurementMode ? 'common.on' : 'common.off')}
        />
      )}
      <FactRow
        label={t('library.detail.date')}
        value={formatFullDate(i18n, new Date(take.createdAt))}
      />
      {take.streetName !== null && (
        <FactRow label={t('library.detail.street')} value={take.streetName} />
      )}
    </Section>
  )
}
