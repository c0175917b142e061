import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { radii, spacing } from '@/components/theme'
import { describeError } from '@/features/describeError'
import { usePlayback } from '@/features/playback/usePlayback'
import { useTakeWaveform } from '@/features/playback/useTakeWaveform'
import { useIsTakeActive } from '@/features/recorder/useRecorder'
import type { Take } from '@/types/take'
import { clampNumber } from '@/utils/clampNumber'
import { Scrubber } from './Scrubber'

const SKIP_SECONDS = 10

export function TakePlayer({ take }: { take: Take }) {
  const { t } = useTranslation()
  const playback = usePlayback()
  const isTakeActive = useIsTakeActive()
  const { error, ...waveform } = useTakeWaveform(take)
  const isPaused = playback.status === 'paused'

  function handlePlay() {
    const startMs =
      playback.positionMs < take.durationMs ? playback.positionMs : 0
    void playback.startPlayback(take, startMs, take.durationMs)
  }

  function handleSkip(seconds: number) {
    playback.seekTo(
      clampNumber(playback.positionMs + seconds * 1000, 0, take.durationMs)
    )
  }

  return (
    <>
      <View>
        <Scrubber take={take} playback={playback} {...waveform} />
        <View style={styles.transport}>
          <IconButton
            accessibleName={t('library.playback.rewind', {
              seconds: SKIP_SECONDS,
            })}
            onPress={() => handleSkip(-SKIP_SECONDS)}
          >
            <Icon name="rotate-ccw" size={24} />
          </IconButton>
          <Button
            label={t(
              isPaused ? 'library.playback.play' : 'library.playback.pause'
            )}
            icon={isPaused ? 'play' : 'pause'}
            isLabelHidden
            isDisabled={isTakeActive}
            onPress={isPaused ? handlePlay : playback.pausePlayback}
            style={styles.playButton}
          />
          <IconButton
            accessibleName={t('library.playback.forward', {
              seconds: SKIP_SECONDS,
            })}
            onPress={() => handleSkip(SKIP_SECONDS)}
          >
            <Icon name="rotate-cw" size={24} />
          </IconButton>
        </View>
      </View>
      {isTakeActive && (
        <Banner icon="mic" message={t('library.playback.offDuringTake')} />
      )}
      {error !== null && (
        <Banner
          message={t('library.playback.waveformFailed', {
            cause: describeError(t, error),
          })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  playButton: { minWidth: 56, minHeight: 56, borderRadius: radii.round },
})
