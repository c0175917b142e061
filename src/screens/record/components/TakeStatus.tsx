import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getQuietValueProps } from '@/components/getQuietValueProps'
import { createThemedStyles, radii, spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useTakeInput } from '@/features/inputs/useInputs'
import { estimateSecondsLeft } from '@/features/recorder/freeSpace'
import {
  useCurrentFormat,
  useElapsedMs,
  useRecorder,
} from '@/features/recorder/useRecorder'
import { formatTimecode } from '@/i18n/formatDuration'

const FREE_SPACE_INTERVAL_MS = 2000
const MAX_SHOWN_MINUTES = 120

function useStatusText(): string {
  const { t } = useTranslation()
  const phase = useRecorder((state) => state.phase)
  const { input, errorMessage, isRouteLost } = useTakeInput()
  if (phase === 'idle' && (errorMessage !== null || isRouteLost)) {
    return t('recorder.unavailable')
  }
  if (phase === 'idle' && !input) return t('recorder.opening')
  return t(`recorder.phases.${phase}`)
}

/** Empty until the engine has given the free space. */
function useSpaceLeftText(): string {
  const { t } = useTranslation()
  const format = useCurrentFormat()
  const refreshFreeSpace = useRecorder((state) => state.refreshFreeSpace)
  const minutes = useRecorder(({ freeBytes, take }) => {
    if (freeBytes === null) return null
    const exactMinutes = estimateSecondsLeft(freeBytes, format, take) / 60
    const stepMinutes = exactMinutes < MAX_SHOWN_MINUTES ? 1 : 60
    return stepMinutes * Math.floor(exactMinutes / stepMinutes)
  })

  useEffect(() => {
    void refreshFreeSpace()
    const timer = setInterval(refreshFreeSpace, FREE_SPACE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [refreshFreeSpace])

  if (minutes === null) return ''
  const duration =
    minutes < MAX_SHOWN_MINUTES
      ? t('recorder.minutes', { minutes })
      : t('recorder.hours', { hours: minutes / 60 })
  return t('recorder.spaceLeft', { duration })
}

export function TakeStatus() {
  const { t } = useTranslation()
  const styles = useStyles()
  const phase = useRecorder((state) => state.phase)
  const statusText = useStatusText()
  const timecode = formatTimecode(useElapsedMs())
  const spaceLeftText = useSpaceLeftText()
  const isRecording = phase === 'recording'
  return (
    <View
      role="timer"
      aria-label={t('recorder.elapsedTime')}
      {...getQuietValueProps(t, `${timecode}, ${statusText}. ${spaceLeftText}`)}
    >
      {/* TalkBack would speak each change of this text. */}
      <View
        importantForAccessibility="no-hide-descendants"
        style={styles.status}
      >
        <View style={styles.phase}>
          {isRecording && <View style={styles.dot} />}
          <Typography
            variant="label"
            color={isRecording ? 'recordInk' : 'muted'}
          >
            {statusText}
          </Typography>
        </View>
        <Typography
          variant="timer"
          color={
            phase === 'paused' || phase === 'interrupted' ? 'muted' : 'ink'
          }
          maxFontSizeMultiplier={1.1}
        >
          {timecode}
        </Typography>
        <Typography
          variant="caption"
          color="muted"
          isCentered
          style={styles.spaceLeft}
        >
          {spaceLeftText}
        </Typography>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  status: { alignItems: 'center', paddingTop: spacing.sm },
  phase: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.recordInk,
  },
  spaceLeft: { minHeight: 18 },
}))
