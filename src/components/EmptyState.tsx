import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { createThemedStyles, radii, spacing } from './theme'
import { Typography } from './Typography'

type EmptyStateProps = {
  icon: IconName
  title: string
  message: string
  action?: ReactNode
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color="brand" />
      </View>
      <Typography role="heading" variant="title" isCentered>
        {title}
      </Typography>
      <Typography color="muted" isCentered style={styles.message}>
        {message}
      </Typography>
      {action}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  message: { maxWidth: 280 },
}))
