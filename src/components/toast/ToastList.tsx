import { useIsFocused } from '@react-navigation/native'
import { useContext } from 'react'
import { View } from 'react-native'
import { Icon } from '../Icon'
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  spacing,
} from '../theme'
import { Typography } from '../Typography'
import { ToastsContext } from './ToastProvider'

/** Each screen and sheet has one, so that toasts clear its footer and show over native modals. */
export function ToastList() {
  const styles = useStyles()
  const toasts = useContext(ToastsContext)
  const isFocused = useIsFocused()
  if (!isFocused || toasts.length === 0) return null

  return (
    <View style={styles.list}>
      {toasts.map(({ id, icon, message }) => (
        <View key={id} style={styles.toast}>
          <Icon name={icon} size={18} color="canvas" />
          <Typography
            variant="label"
            color="canvas"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.message}
          >
            {message}
          </Typography>
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.ink,
  },
  message: { flex: 1 },
}))
