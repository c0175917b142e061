import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useRecoveredTakeIds } from '@/features/recorder/useRecorder'
import { useTakes } from '@/features/takes/useTakes'

/** Links to the takes recovered at this launch, one after another, until each has been opened. */
export function RecoveryBanner() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const takes = useTakes((state) => state.takes)
  const recoveredTakeIds = useRecoveredTakeIds()
  const [openedTakeIds, setOpenedTakeIds] = useState<string[]>([])

  const unopenedTakeIds = recoveredTakeIds.filter(
    (takeId) =>
      !openedTakeIds.includes(takeId) &&
      takes.some((take) => take.id === takeId && take.status === 'recovered')
  )
  const [nextTakeId] = unopenedTakeIds
  if (nextTakeId === undefined) return null

  const handlePress = () => {
    setOpenedTakeIds([...openedTakeIds, nextTakeId])
    navigation.navigate('TakeDetail', { takeId: nextTakeId })
  }
  return (
    <Banner
      icon="life-buoy"
      message={t('library.list.recovered', { count: unopenedTakeIds.length })}
      onPress={handlePress}
    />
  )
}
