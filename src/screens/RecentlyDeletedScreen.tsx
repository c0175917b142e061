import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ListSeparator } from '@/components/ListSeparator'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { RETENTION_DAYS } from '@/features/takes/getDaysLeft'
import { useTakeActions } from '@/features/takes/useTakeActions'
import { useTakes } from '@/features/takes/useTakes'
import type { Take } from '@/types/take'
import { DeletedTakeRow } from './recentlyDeleted/components/DeletedTakeRow'

function listDeletedTakes(takes: Take[]): Take[] {
  return takes
    .filter((take) => take.status === 'deleted')
    .sort(
      (first, second) =>
        Date.parse(second.deletedAt ?? '') - Date.parse(first.deletedAt ?? '')
    )
}

export function RecentlyDeletedScreen() {
  const { t } = useTranslation()
  const takes = useTakes((state) => state.takes)
  const deletedTakes = useMemo(() => listDeletedTakes(takes), [takes])
  const { discardTake, discardDeletedTakes } = useTakeActions()
  const [discardTarget, setDiscardTarget] = useState<Take | 'all' | null>(null)
  const hasTakes = deletedTakes.length > 0

  const renderTake = useCallback<ListRenderItem<Take>>(
    ({ item }) => <DeletedTakeRow take={item} onDeleteNow={setDiscardTarget} />,
    []
  )

  function handleConfirm(target: Take | 'all') {
    setDiscardTarget(null)
    void (target === 'all' ? discardDeletedTakes() : discardTake(target))
  }

  const deleteAllButton = (
    <Button
      label={t('library.deleted.deleteAll')}
      variant="recordText"
      isCompact
      onPress={() => setDiscardTarget('all')}
    />
  )
  const caption = (
    <Typography variant="caption" color="muted" style={styles.caption}>
      {t('library.deleted.retention', { days: RETENTION_DAYS })}
    </Typography>
  )
  return (
    <Screen
      isTab
      header={
        <TabHeader
          title={t('common.tabs.RecentlyDeleted')}
          action={hasTakes && deleteAllButton}
        />
      }
    >
      <FlatList
        data={deletedTakes}
        renderItem={renderTake}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={hasTakes ? caption : null}
        ListEmptyComponent={
          <EmptyState
            icon="trash-2"
            title={t('library.deleted.empty.title')}
            message={t('library.deleted.empty.message', {
              days: RETENTION_DAYS,
            })}
          />
        }
        windowSize={5}
        contentContainerStyle={styles.content}
      />
      {discardTarget !== null && (
        <Dialog
          title={
            discardTarget === 'all'
              ? t('library.deleted.confirmAll', { count: deletedTakes.length })
              : t('library.deleted.confirmOne', { name: discardTarget.name })
          }
          message={t('library.deleted.irreversible')}
          confirmLabel={t('library.actions.delete')}
          isDestructive
          onConfirm={() => handleConfirm(discardTarget)}
          onCancel={() => setDiscardTarget(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  caption: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
})
