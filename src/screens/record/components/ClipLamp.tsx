import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { getQuietValueProps } from '@/components/getQuietValueProps'
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useRecorder } from '@/features/recorder/useRecorder'

type ClipLampProps = { isLit: boolean; onReset: () => void }

/** Before a take, a tap clears it for another try. During a take it counts the file's clips. */
export function ClipLamp({ isLit, onReset }: ClipLampProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const clipCount = useRecorder(({ take }) => take?.statistics.clipCount)
  const uncountedLabel = t(isLit ? 'recorder.clipped' : 'recorder.noClips')
  const label = clipCount
    ? t('recorder.clips', { count: clipCount })
    : uncountedLabel

  function renderLamp(isPressed: boolean) {
    return (
      <View
        importantForAccessibility="no-hide-descendants"
        style={[
          styles.lamp,
          isLit && styles.lit,
          isPressed && (isLit ? styles.litPressed : styles.pressed),
        ]}
      >
        <Typography variant="tabLabel" color={isLit ? 'onRecord' : 'muted'}>
          {label}
        </Typography>
      </View>
    )
  }

  if (clipCount !== undefined) {
    return (
      <View
        role="group"
        aria-label={t('recorder.clipIndicator')}
        {...getQuietValueProps(t, label)}
        style={styles.target}
      >
        {renderLamp(false)}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={t('recorder.resetMeter', { state: label })}
      onPress={() => onReset()}
      style={styles.target}
    >
      {({ pressed }) => renderLamp(pressed)}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  lamp: {
    minWidth: 68,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.round,
  },
  pressed: { backgroundColor: colors.line },
  lit: { borderColor: colors.record, backgroundColor: colors.record },
  litPressed: { backgroundColor: colors.recordPressed },
}))
