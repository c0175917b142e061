import { memo } from 'react'
import type { Take } from '@/types/take'
import { TakeRow } from './TakeRow'
import { UnfinishedTakeRow } from './UnfinishedTakeRow'
import { UnplayableTakeRow } from './UnplayableTakeRow'

type TakeListItemProps = { take: Take; isFileMissing: boolean }

export const TakeListItem = memo(function TakeListItem({
  take,
  isFileMissing,
}: TakeListItemProps) {
  if (take.status === 'recording') return <UnfinishedTakeRow take={take} />
  if (isFileMissing) {
    return <UnplayableTakeRow take={take} cause="fileMissing" />
  }
  return <TakeRow take={take} />
})
