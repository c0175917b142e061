import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { HeaderBar } from '@/components/HeaderBar'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { usePlayback } from '@/features/playback/usePlayback'
import { useIsTakeActive } from '@/features/recorder/useRecorder'
import { useTake } from '@/features/takes/useTakes'
import { moveRangeEdge, type RangeEdge } from '@/features/trim/trimRange'
import { useTrim } from '@/features/trim/useTrim'
import { formatPreciseDuration } from '@/i18n/formatPreciseDuration'
import type { StackScreenProps } from '@/navigation/types'
import { convertFramesToMs } from '@/utils/frameTime'
import { EdgeStepper } from './trim/components/EdgeStepper'
import { TrimActionCard } from './trim/components/TrimActionCard'
import { TrimWaveform } from './trim/components/TrimWaveform'

export function TrimScreen({ route }: StackScreenProps<'Trim'>) {
  const { t } = useTranslation()
  const take = useTake(route.params.takeId)
  const playback = usePlayback()
  const trim = useTrim()
  const isTakeActive = useIsTakeActive()
  const [range, setRange] = useState({
    fromFrame: 0,
    toFrame: take?.frameCount ?? 0,
  })
  if (!take) return null

  const isSaving = trim.progress !== null
  const isPreviewing = playback.status !== 'paused'
  const startMs = convertFramesToMs(range.fromFrame, take.sampleRateHz)
  const endMs = convertFramesToMs(range.toFrame, take.sampleRateHz)

  const handleMoveEdge = (edge: RangeEdge, frame: number) => {
    if (isSaving) return
    if (isPreviewing) playback.pausePlayback()
    setRange((currentRange) => moveRangeEdge(take, currentRange, edge, frame))
  }

  const rangeProps = { take, range, onMoveEdge: handleMoveEdge }
  return (
    <Screen
      header={<HeaderBar title={t('library.trim.title')} />}
      footer={<TrimActionCard take={take} range={range} trim={trim} />}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <TrimWaveform {...rangeProps} playback={playback} />
        <ButtonRow>
          <EdgeStepper {...rangeProps} edge="fromFrame" />
          <EdgeStepper {...rangeProps} edge="toFrame" />
        </ButtonRow>
        <Button
          label={
            isPreviewing
              ? t('library.trim.stopPreview')
              : t('library.trim.preview', {
                  duration: formatPreciseDuration(t, endMs - startMs),
                })
          }
          icon={isPreviewing ? 'square' : 'play'}
          variant="brandTint"
          isDisabled={isSaving || isTakeActive}
          onPress={
            isPreviewing
              ? playback.pausePlayback
              : () => playback.startPlayback(take, startMs, endMs)
          }
        />
        <Typography variant="caption" color="muted" isCentered>
          {take.container === 'aac'
            ? t('library.trim.lossy', { kbps: take.bitrateKbps })
            : t('library.trim.lossless')}
          {isTakeActive && `\n${t('library.playback.offDuringTake')}`}
        </Typography>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.lg },
})
