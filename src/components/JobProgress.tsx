import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from './Button'
import { createThemedStyles, radii, spacing } from './theme'
import { Typography } from './Typography'

type JobProgressProps = {
  label: string
  /** From 0 to 1. */
  progress: number
  onCancel: () => void
}

/** A running job, laid out for an ActionCard, where it is visible without scrolling. */
export function JobProgress({ label, progress, onCancel }: JobProgressProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const percent = Math.floor(progress * 100)
  return (
    <View>
      <View style={styles.header}>
        <Typography variant="label" style={styles.label}>
          {t('common.progress', { label, percent })}
        </Typography>
        <Button
          label={t('common.cancel')}
          variant="brandText"
          isCompact
          onPress={onCancel}
        />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  label: { flex: 1 },
  track: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  fill: {
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
}))
