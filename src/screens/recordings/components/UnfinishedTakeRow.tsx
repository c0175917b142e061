import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { useRecorder } from '@/features/recorder/useRecorder'
import { useTakeActions } from '@/features/takes/useTakeActions'
import type { Take } from '@/types/take'
import { TakeSummary, useRowStyles } from './TakeSummary'

/** A take in "recording": the active one, one being recovered, or one that recovery cannot read. */
export function UnfinishedTakeRow({ take }: { take: Take }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useRowStyles()
  const { deleteTake } = useTakeActions()
  const isActive = useRecorder(
    (state) => state.phase === 'starting' || state.take?.id === take.id
  )
  const isRecovering = useRecorder((state) => state.isRecovering)

  if (isActive) {
    return (
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Record')}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <TakeSummary
          take={take}
          detail={t('library.list.inProgress')}
          detailColor="recordInk"
        />
        <Icon name="chevron-right" color="muted" />
      </Pressable>
    )
  }
  if (isRecovering) {
    return (
      <View style={styles.row}>
        <TakeSummary take={take} detail={t('library.list.recovering')} />
      </View>
    )
  }
  return (
    <View style={styles.row}>
      <TakeSummary
        take={take}
        detail={t('library.list.unrecoverable')}
        detailColor="cautionInk"
      />
      <Button
        label={t('library.actions.delete')}
        accessibleName={t('library.actions.deleteNamed', { name: take.name })}
        variant="recordOutline"
        isCompact
        onPress={() => deleteTake(take)}
      />
    </View>
  )
}
