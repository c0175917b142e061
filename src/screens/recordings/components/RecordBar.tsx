import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { createThemedStyles, radii, spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import {
  useElapsedMs,
  useIsTakeActive,
  useRecorder,
} from '@/features/recorder/useRecorder'
import { formatTimecode } from '@/i18n/formatDuration'
import { SourceButtons } from '../../record/components/SourceButtons'

/** Its accessible name leaves the time out, so that a screen reader stays quiet. */
function ActiveTakeButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const phase = useRecorder((state) => state.phase)
  const timecode = formatTimecode(useElapsedMs())
  const isRecording = phase === 'recording'
  const color = isRecording ? 'onRecord' : 'cautionInk'
  return (
    <Pressable
      role="button"
      aria-label={t('recorder.showTake')}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isRecording ? styles.recording : styles.waiting,
        pressed &&
          (isRecording ? styles.recordingPressed : styles.waitingPressed),
      ]}
    >
      <View aria-hidden style={styles.content}>
        <Icon name={isRecording ? 'circle-dot' : 'pause'} color={color} />
        <Typography variant="button" color={color} style={styles.phase}>
          {t(`recorder.phases.${phase}`)}
        </Typography>
        <Typography variant="figureLarge" color={color}>
          {timecode}
        </Typography>
        <Icon name="chevron-up" color={color} />
      </View>
    </Pressable>
  )
}

/** Opens the Record screen, and shows the take while one is active. */
export function RecordBar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isTakeActive = useIsTakeActive()
  const handleOpen = () => navigation.navigate('Record')
  return (
    <ActionCard>
      {isTakeActive ? (
        <ActiveTakeButton onPress={handleOpen} />
      ) : (
        <Button
          label={t('recorder.record')}
          icon="circle-dot"
          variant="recordTint"
          onPress={handleOpen}
        />
      )}
      <SourceButtons />
    </ActionCard>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  recording: { backgroundColor: colors.record },
  recordingPressed: { backgroundColor: colors.recordPressed },
  waiting: { backgroundColor: colors.cautionTint },
  waitingPressed: { backgroundColor: colors.cautionTintPressed },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  phase: { flexGrow: 1, flexShrink: 1 },
}))
