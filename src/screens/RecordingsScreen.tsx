import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native'
import { ListSeparator } from '@/components/ListSeparator'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import { spacing } from '@/components/theme'
import { useTakes } from '@/features/takes/useTakes'
import { useTakeSearch } from '@/features/takes/useTakeSearch'
import type { Take } from '@/types/take'
import { LibraryBanners } from './recordings/components/LibraryBanners'
import { ListPlaceholder } from './recordings/components/ListPlaceholder'
import { RecordBar } from './recordings/components/RecordBar'
import { SearchBar } from './recordings/components/SearchBar'
import { TakeListItem } from './recordings/components/TakeListItem'

export function RecordingsScreen() {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false)
  const { matchingTakes, hasTakes, prepareSearch } = useTakeSearch(
    query,
    isFavouritesOnly
  )
  const missingTakeIds = useTakes((state) => state.missingTakeIds)
  const listRef = useRef<FlatList<Take>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, isFavouritesOnly])

  const renderTake = useCallback<ListRenderItem<Take>>(
    ({ item }) => (
      <TakeListItem take={item} isFileMissing={missingTakeIds.has(item.id)} />
    ),
    [missingTakeIds]
  )

  function handleShowAll() {
    setQuery('')
    setIsFavouritesOnly(false)
  }

  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.appName')} leading={<Logo size={32} />} />
      }
      footer={<RecordBar />}
    >
      {hasTakes && (
        <SearchBar
          query={query}
          isFavouritesOnly={isFavouritesOnly}
          onChangeQuery={setQuery}
          onChangeFavouritesOnly={setIsFavouritesOnly}
          onFocus={prepareSearch}
        />
      )}
      <FlatList
        ref={listRef}
        data={matchingTakes}
        renderItem={renderTake}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={LibraryBanners}
        ListEmptyComponent={
          <ListPlaceholder
            hasTakes={hasTakes}
            hasQuery={query.trim() !== ''}
            onShowAll={handleShowAll}
          />
        }
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
})
