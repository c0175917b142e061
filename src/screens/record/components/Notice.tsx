import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/components/theme'
import { Typography } from '@/components/Typography'

type NoticeProps = {
  message: string
  isCaution?: boolean
  actions?: { label: string; onPress: () => void }[]
}

/** Smaller than a Banner, since several may be shown at once. */
export function Notice({
  message,
  isCaution = true,
  actions = [],
}: NoticeProps) {
  const styles = useStyles()
  const color = isCaution ? 'cautionInk' : 'muted'
  return (
    <View style={[styles.notice, isCaution && styles.caution]}>
      <View style={styles.row}>
        <Icon
          name={isCaution ? 'triangle-alert' : 'info'}
          size={16}
          color={color}
        />
        <Typography variant="caption" color={color} style={styles.message}>
          {message}
        </Typography>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => onPress()}
              style={({ pressed }) => [
                styles.action,
                pressed && styles.pressed,
              ]}
            >
              <Typography variant="captionLabel" color="ink" isCentered>
                {label}
              </Typography>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.wash,
  },
  caution: { backgroundColor: colors.cautionTint },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
  // The fill shows through the 1-point gaps as rules.
  actions: {
    flexDirection: 'row',
    gap: 1,
    paddingTop: 1,
    backgroundColor: colors.cautionTintPressed,
  },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.cautionTint,
  },
  pressed: { backgroundColor: colors.cautionTintPressed },
}))
