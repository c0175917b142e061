import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from './theme'
import { Typography } from './Typography'

type TabHeaderProps = { title: string; leading?: ReactNode; action?: ReactNode }

export function TabHeader({ title, leading, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <Typography role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Typography>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
})
