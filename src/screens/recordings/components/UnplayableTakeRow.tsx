import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useSizeClass } from '@/components/useSizeClass'
import { useTakeActions } from '@/features/takes/useTakeActions'
import type { Take } from '@/types/take'
import { TakeSummary, useRowStyles } from './TakeSummary'

type UnplayableTakeRowProps = {
  take: Take
  cause: 'fileMissing' | 'unrecoverable'
}

export function UnplayableTakeRow({ take, cause }: UnplayableTakeRowProps) {
  const { t } = useTranslation()
  const { isNarrow } = useSizeClass()
  const styles = useRowStyles()
  const { deleteTake, removeMissingTake } = useTakeActions()
  const action = cause === 'fileMissing' ? 'remove' : 'delete'
  return (
    <View style={[styles.row, isNarrow && styles.stacked]}>
      <TakeSummary
        take={take}
        detail={t(`library.list.${cause}`)}
        detailColor="cautionInk"
      />
      <Button
        label={t(`library.actions.${action}`)}
        accessibleName={t(`library.actions.${action}Named`, {
          name: take.name,
        })}
        variant="recordOutline"
        isCompact
        onPress={() =>
          action === 'remove' ? removeMissingTake(take) : deleteTake(take)
        }
      />
    </View>
  )
}
