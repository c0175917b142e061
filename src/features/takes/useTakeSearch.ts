import { useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createTakeSearch } from './createTakeSearch'
import { useTakes } from './useTakes'

/** Filters the takes that are not deleted. Results are deferred, so typing never waits for rows. */
export function useTakeSearch(query: string, isFavouritesOnly: boolean) {
  const { t } = useTranslation()
  const takes = useTakes((state) => state.takes)
  const deferredQuery = useDeferredValue(query)
  const search = useMemo(() => createTakeSearch(t), [t])
  const listedTakes = useMemo(
    () => takes.filter((take) => take.status !== 'deleted'),
    [takes]
  )
  const matchingTakes = useMemo(() => {
    const candidates = isFavouritesOnly
      ? listedTakes.filter((take) => take.favourite)
      : listedTakes
    return search.findTakes(candidates, deferredQuery)
  }, [search, listedTakes, deferredQuery, isFavouritesOnly])

  return {
    matchingTakes,
    hasTakes: listedTakes.length > 0,
    prepareSearch: () => search.indexTakes(listedTakes),
  }
}
