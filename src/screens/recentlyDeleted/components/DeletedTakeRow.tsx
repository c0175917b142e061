import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { ButtonRow, halfWidthStyle } from '@/components/ButtonRow'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useSizeClass } from '@/components/useSizeClass'
import { getDaysLeft } from '@/features/takes/getDaysLeft'
import { summarizeInputs } from '@/features/takes/summarizeInputs'
import { useTakeActions } from '@/features/takes/useTakeActions'
import { useCurrentDate } from '@/features/useCurrentDate'
import { formatDuration } from '@/i18n/formatDuration'
import { joinFacts } from '@/i18n/joinFacts'
import type { Take } from '@/types/take'

const CAUTION_DAYS_LEFT = 3

type DeletedTakeRowProps = { take: Take; onDeleteNow: (take: Take) => void }

export const DeletedTakeRow = memo(function DeletedTakeRow({
  take,
  onDeleteNow,
}: DeletedTakeRowProps) {
  const { t } = useTranslation()
  const { isNarrow } = useSizeClass()
  const { restoreTake } = useTakeActions()
  const daysLeft = getDaysLeft(take, useCurrentDate())
  const { name } = take
  return (
    <View style={styles.row}>
      <View accessible style={!isNarrow && styles.summary}>
        <View style={!isNarrow && styles.titles}>
          <Typography variant="rowTitle" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="caption" color="muted">
            {joinFacts(
              summarizeInputs(t, take),
              formatDuration(take.durationMs)
            )}
          </Typography>
        </View>
        <Typography
          color={daysLeft <= CAUTION_DAYS_LEFT ? 'cautionInk' : 'muted'}
        >
          {t('library.deleted.daysLeft', { count: daysLeft })}
        </Typography>
      </View>
      <ButtonRow>
        <Button
          label={t('library.deleted.restore')}
          accessibleName={t('library.deleted.restoreNamed', { name })}
          icon="undo-2"
          variant="brandTint"
          isCompact
          onPress={() => restoreTake(take)}
          style={halfWidthStyle}
        />
        <Button
          label={t('library.deleted.deleteNow')}
          accessibleName={t('library.deleted.deleteNowNamed', { name })}
          variant="recordOutline"
          isCompact
          onPress={() => onDeleteNow(take)}
          style={halfWidthStyle}
        />
      </ButtonRow>
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
})
