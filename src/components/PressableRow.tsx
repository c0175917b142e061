import { Pressable, type PressableProps } from 'react-native'
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from './theme'

/** A tappable row of a Section. Its pressed fill reaches into the section's padding. */
export function PressableRow(pressableProps: Omit<PressableProps, 'style'>) {
  const styles = useStyles()
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.line },
}))
