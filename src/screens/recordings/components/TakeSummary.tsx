import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createThemedStyles, spacing, type ColorName } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { summarizeInputs } from '@/features/takes/summarizeInputs'
import { useCurrentDate } from '@/features/useCurrentDate'
import { formatRecentDate } from '@/i18n/formatDate'
import { joinFacts } from '@/i18n/joinFacts'
import type { Take } from '@/types/take'

type TakeSummaryProps = { take: Take; detail: string; detailColor?: ColorName }

/** The three lines of text of a list row. */
export function TakeSummary({
  take,
  detail,
  detailColor = 'muted',
}: TakeSummaryProps) {
  const { t, i18n } = useTranslation()
  const now = useCurrentDate()
  const date = formatRecentDate(i18n, new Date(take.createdAt), now)
  return (
    <View style={useRowStyles().summary}>
      <Typography variant="rowTitle" numberOfLines={2}>
        {take.name}
      </Typography>
      <Typography variant="caption" color="muted">
        {joinFacts(date, summarizeInputs(t, take))}
      </Typography>
      <Typography variant="caption" color={detailColor}>
        {detail}
      </Typography>
    </View>
  )
}

export const useRowStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  pressed: { backgroundColor: colors.wash },
  summary: { flexGrow: 1, flexShrink: 1, gap: 1 },
}))
