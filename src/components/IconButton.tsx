import type { ReactNode } from 'react'
import { Pressable, type StyleProp, type ViewStyle } from 'react-native'
import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
} from './theme'

type IconButtonProps = {
  accessibleName: string
  onPress: () => void
  children: ReactNode
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  accessibleName,
  onPress,
  children,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pressed: { backgroundColor: colors.line },
  disabled: { opacity: DISABLED_OPACITY },
}))
