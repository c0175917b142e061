import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles, radii, spacing } from './theme'

/** The floating card that holds a screen's main actions, as its footer. */
export function ActionCard({ children }: { children: ReactNode }) {
  return <View style={useStyles().card}>{children}</View>
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.canvas,
    boxShadow: `0 0 12px 4px ${colors.shadow}`,
  },
}))
