import { memo, useCallback, useEffect, useRef } from 'react'
import {
  FlatList,
  Keyboard,
  StyleSheet,
  type ListRenderItem,
} from 'react-native'
import { ListSeparator } from '@/components/ListSeparator'
import { spacing } from '@/components/theme'
import { useTakes } from '@/features/takes/useTakes'
import type { Take } from '@/types/take'
import { LibraryBanners } from './LibraryBanners'
import { ListPlaceholder } from './ListPlaceholder'
import { TakeListItem } from './TakeListItem'

type TakeListProps = {
  matchingTakes: Take[]
  hasTakes: boolean
  query: string
  isFavouritesOnly: boolean
  onShowAll: () => void
}

export const TakeList = memo(function TakeList({
  matchingTakes,
  hasTakes,
  query,
  isFavouritesOnly,
  onShowAll,
}: TakeListProps) {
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

  return (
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
          onShowAll={onShowAll}
        />
      }
      windowSize={5}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
})

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
})
