import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated'
import { createThemedStyles } from '../theme'

type PlayheadProps = {
  /** From 0 to 1. */
  position: SharedValue<number>
  waveformWidth: number
}

export function Playhead({ position, waveformWidth }: PlayheadProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * waveformWidth }],
  }))
  return <Animated.View style={[useStyles().line, offsetStyle]} />
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}))
