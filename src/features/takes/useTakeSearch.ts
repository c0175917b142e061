import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createTakeSearch } from './createTakeSearch'
import { useTakes } from './useTakes'

/** Filters the takes that are not deleted. */
export function useTakeSearch(query: string, isFavouritesOnly: boolean) {
  const { t } = useTranslation()
  const takes = useTakes((state) => state.takes)
  const search = useMemo(() => createTakeSearch(t), [t])
  const listedTakes = useMemo(
    () => takes.filter((take) => take.status !== 'deleted'),
    [takes]
  )
  const matchingTakes = useMemo(() => {
    const candidates = isFavouritesOnly
      ? listedTakes.filter((take) => take.favourite)
      : listedTakes
    return search.findTakes(candidates, query)
  }, [search, listedTakes, query, isFavouritesOnly])

  return {
    matchingTakes,
    hasTakes: listedTakes.length > 0,
    prepareSearch: () => search.indexTakes(listedTakes),
  }
}
