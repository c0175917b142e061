import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { capitalizeLabel } from '@/features/recorder/takeAlerts'
import {
  isIncident,
  type TimelineEntry,
} from '@/features/takes/describeTimeline'
import { getInputLabel } from '@/features/takes/getInputLabel'
import { formatTimecode } from '@/i18n/formatDuration'
import { formatSampleRate } from '@/i18n/formatSampleRate'
import { joinFacts } from '@/i18n/joinFacts'
import type { InputSegment, Take } from '@/types/take'

function SegmentText({ take, segment }: { take: Take; segment: InputSegment }) {
  const { t } = useTranslation()
  const { sourceSampleRateHz, sourceChannels, gapMs, verdict } = segment
  const sourceFacts = joinFacts(
    sourceSampleRateHz !== null &&
      sourceSampleRateHz !== take.sampleRateHz &&
      t('library.detail.sourceRate', {
        rate: formatSampleRate(t, sourceSampleRateHz),
      }),
    sourceChannels === 1 &&
      take.channels === 2 &&
      t('library.detail.monoSource'),
    gapMs > 0 && t('library.detail.gap', { seconds: gapMs / 1000 })
  )
  return (
    <>
      <Typography variant="label">{getInputLabel(t, segment)}</Typography>
      {sourceFacts !== '' && (
        <Typography variant="caption" color="muted">
          {sourceFacts}
        </Typography>
      )}
      {verdict.status === 'confirmed' && (
        <Typography variant="caption" color="brand">
          {t('common.verdicts.confirmed')}
        </Typography>
      )}
      {verdict.status === 'mayApply' && (
        <Typography variant="caption" color="cautionInk">
          {t('common.verdicts.mayApply')}.{' '}
          {t(`common.verdictReasons.${verdict.reason}`)}
        </Typography>
      )}
    </>
  )
}

export function TimelineRow({
  take,
  entry,
}: {
  take: Take
  entry: TimelineEntry
}) {
  const { positionMs, segment, label } = entry
  return (
    <View accessible style={styles.row}>
      <Typography
        variant="figure"
        color={isIncident(entry) ? 'recordInk' : 'muted'}
      >
        {formatTimecode(positionMs)}
      </Typography>
      <View style={styles.text}>
        {segment ? (
          <SegmentText take={take} segment={segment} />
        ) : (
          <Typography>{capitalizeLabel(label)}</Typography>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
