import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles, radii, spacing } from './theme'
import { Typography } from './Typography'

type SectionProps = { title?: string; children: ReactNode }

export function Section({ title, children }: SectionProps) {
  return (
    <View style={useStyles().section}>
      {title !== undefined && (
        <Typography role="heading" variant="captionLabel" color="muted">
          {title}
        </Typography>
      )}
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.group,
    backgroundColor: colors.wash,
  },
}))
