import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useTakeActions } from '@/features/takes/useTakeActions'
import type { Take } from '@/types/take'
import { TakeRow } from './TakeRow'
import { TakeSummary, useRowStyles } from './TakeSummary'
import { UnfinishedTakeRow } from './UnfinishedTakeRow'

function MissingTakeRow({ take }: { take: Take }) {
  const { t } = useTranslation()
  const { removeMissingTake } = useTakeActions()
  return (
    <View style={useRowStyles().row}>
      <TakeSummary
        take={take}
        detail={t('library.list.fileMissing')}
        detailColor="cautionInk"
      />
      <Button
        label={t('library.actions.remove')}
        accessibleName={t('library.actions.removeNamed', { name: take.name })}
        variant="recordOutline"
        isCompact
        onPress={() => removeMissingTake(take)}
      />
    </View>
  )
}

type TakeListItemProps = { take: Take; isFileMissing: boolean }

export const TakeListItem = memo(function TakeListItem({
  take,
  isFileMissing,
}: TakeListItemProps) {
  if (take.status === 'recording') return <UnfinishedTakeRow take={take} />
  return isFileMissing ? (
    <MissingTakeRow take={take} />
  ) : (
    <TakeRow take={take} />
  )
})
