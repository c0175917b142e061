import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { useRecorder } from '@/features/recorder/useRecorder'
import type { Take } from '@/types/take'
import { TakeSummary, useRowStyles } from './TakeSummary'
import { UnplayableTakeRow } from './UnplayableTakeRow'

/** A take in "recording": the active one, one being recovered, or one that recovery cannot read. */
export function UnfinishedTakeRow({ take }: { take: Take }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useRowStyles()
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
  return <UnplayableTakeRow take={take} cause="unrecoverable" />
}
