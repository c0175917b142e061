import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { Icon } from './Icon'
import { PressableRow } from './PressableRow'
import { createThemedStyles, DISABLED_OPACITY, radii } from './theme'
import { Typography } from './Typography'

const THUMB_SIZE = 24
const THUMB_TRAVEL = 20
const TRACK_PADDING = 2

type SwitchRowProps = {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  caption?: string
  isLocked?: boolean
}

/** The whole row is the switch, because the platform's own is under 44 points high. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  caption,
  isLocked = false,
}: SwitchRowProps) {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }))
  return (
    <PressableRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={caption}
      disabled={isLocked}
      onPress={() => onChange(!isOn)}
    >
      <View style={styles.text}>
        <Typography variant="rowTitle">{label}</Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="muted">
            {caption}
          </Typography>
        )}
      </View>
      {isLocked && <Icon name="lock" size={15} color="muted" />}
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          isLocked && styles.locked,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableRow>
  )
}

const useStyles = createThemedStyles((colors) => ({
  text: { flex: 1, paddingVertical: 2 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.idle,
  },
  trackOn: { backgroundColor: colors.brand },
  locked: { opacity: DISABLED_OPACITY },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.switchThumb,
  },
}))
