import { useCallback, useDeferredValue, useState } from 'react'
import { useTakeSearch } from '@/features/takes/useTakeSearch'
import { SearchBar } from './SearchBar'
import { TakeList } from './TakeList'

export function SearchableTakeList() {
  const [query, setQuery] = useState('')
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false)
  // A keystroke renders only the field. The rows follow in an interruptible render.
  const deferredQuery = useDeferredValue(query)
  const { matchingTakes, hasTakes, prepareSearch } = useTakeSearch(
    deferredQuery,
    isFavouritesOnly
  )

  const handleShowAll = useCallback(() => {
    setQuery('')
    setIsFavouritesOnly(false)
  }, [])

  return (
    <>
      {hasTakes && (
        <SearchBar
          query={query}
          isFavouritesOnly={isFavouritesOnly}
          onChangeQuery={setQuery}
          onChangeFavouritesOnly={setIsFavouritesOnly}
          onFocus={prepareSearch}
        />
      )}
      <TakeList
        matchingTakes={matchingTakes}
        hasTakes={hasTakes}
        query={deferredQuery}
        isFavouritesOnly={isFavouritesOnly}
        onShowAll={handleShowAll}
      />
    </>
  )
}
