import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '@/components/Section'
import { createThemedStyles, spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useSizeClass } from '@/components/useSizeClass'
import type { ReportRow } from '@/features/inputs/createInputReport'

function TableRow({ fact, asked, granted, isRefused }: ReportRow) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isNarrow } = useSizeClass()
  const label = t(`inputs.report.facts.${fact}`)
  const grantedText = granted ?? t('inputs.report.unknown')
  const reportedColor = isRefused ? 'cautionInk' : 'ink'
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('inputs.report.row', {
        label,
        asked,
        granted: grantedText,
      })}
      style={[styles.row, styles.ruled]}
    >
      <Typography
        variant="caption"
        color="muted"
        style={isNarrow ? styles.fullWidthCell : styles.cell}
      >
        {label}
      </Typography>
      <Typography variant="caption" style={styles.cell}>
        {asked}
      </Typography>
      <Typography
        variant="captionLabel"
        color={granted === null ? 'muted' : reportedColor}
        style={styles.cell}
      >
        {grantedText}
      </Typography>
    </View>
  )
}

export function ReportTable({ rows }: { rows: ReportRow[] }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isNarrow } = useSizeClass()
  return (
    <Section>
      <View aria-hidden style={styles.row}>
        {!isNarrow && <View style={styles.cell} />}
        {[t('inputs.report.asked'), t('inputs.report.granted')].map(
          (heading) => (
            <Typography
              key={heading}
              variant="captionLabel"
              color="muted"
              style={styles.cell}
            >
              {heading}
            </Typography>
          )
        )}
      </View>
      <View role="list" style={styles.rows}>
        {rows.map((row) => (
          <TableRow key={row.fact} {...row} />
        ))}
      </View>
    </Section>
  )
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  ruled: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  cell: { flex: 1 },
  fullWidthCell: { width: '100%' },
}))
