import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from './theme'
import { Typography } from './Typography'

type BannerProps = {
  message: string
  icon?: IconName
  onPress?: () => void
  /** Buttons shown below the message. */
  actions?: ReactNode
}

export function Banner({
  message,
  icon = 'triangle-alert',
  onPress,
  actions,
}: BannerProps) {
  const styles = useStyles()
  const content = (
    <>
      <Icon name={icon} size={18} color="cautionInk" />
      <Typography variant="label" color="cautionInk" style={styles.message}>
        {message}
      </Typography>
    </>
  )
  return (
    <View style={styles.banner}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={message}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          {content}
          <Icon name="chevron-right" size={18} color="cautionInk" />
        </Pressable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  banner: { borderRadius: radii.field, backgroundColor: colors.cautionTint },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  pressed: { backgroundColor: colors.cautionTintPressed },
  message: { flex: 1 },
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}))
