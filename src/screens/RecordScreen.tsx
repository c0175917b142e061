import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { HeaderBar } from '@/components/HeaderBar'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { useSizeClass } from '@/components/useSizeClass'
import { useInputConsumer, useInputList } from '@/features/inputs/useInputs'
import { useRecorder } from '@/features/recorder/useRecorder'
import type { StackScreenProps } from '@/navigation/types'
import { MicAccessState } from './micPicker/components/MicAccessState'
import { LevelSection } from './record/components/LevelSection'
import { LiveTimeline } from './record/components/LiveTimeline'
import { LowSpaceNotice } from './record/components/LowSpaceNotice'
import { MeasurementSection } from './record/components/MeasurementSection'
import { ReadyNotices } from './record/components/ReadyNotices'
import { SourceButtons } from './record/components/SourceButtons'
import { TakeNotices } from './record/components/TakeNotices'
import { TakeStatus } from './record/components/TakeStatus'
import { TransportCard } from './record/components/TransportCard'

export function RecordScreen({ navigation }: StackScreenProps<'Record'>) {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const { isShort } = useSizeClass()
  const { inputs } = useInputList()
  const hasTake = useRecorder((state) => state.take !== null)
  const requestPermissions = useRecorder((state) => state.requestPermissions)
  const lastSavedTakeId = useRecorder((state) => state.lastSavedTakeId)
  const [earlierTakeId] = useState(lastSavedTakeId)
  const savedTakeId = lastSavedTakeId === earlierTakeId ? null : lastSavedTakeId
  const isPreparing = !hasTake && savedTakeId === null

  // The input stays open under this screen's sheets, and is not reopened after Stop.
  useInputConsumer('recordScreen', isPreparing)

  // Prompting now keeps the dialogs out of the take and out of the time that Record takes.
  useEffect(() => {
    if (isPreparing) void requestPermissions()
  }, [isPreparing, requestPermissions])

  useEffect(() => {
    if (savedTakeId !== null && isFocused) {
      navigation.replace('TakeDetail', { takeId: savedTakeId })
    }
  }, [savedTakeId, isFocused, navigation])

  const header = <HeaderBar title={t('recorder.record')} dismissal="close" />
  if (!hasTake && inputs.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent contentContainerStyle={styles.content}>
          <MicAccessState />
        </ScrollContent>
      </Screen>
    )
  }

  return (
    <Screen
      header={header}
      footer={<TransportCard isSaved={savedTakeId !== null} />}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <SourceButtons isOutlined />
        {/* On a short screen the meter comes first, so that no notice or toast hides it. */}
        {isShort && <LevelSection />}
        {hasTake ? <TakeNotices /> : <ReadyNotices />}
        <LowSpaceNotice />
        <TakeStatus />
        <LiveTimeline />
        {!isShort && <LevelSection />}
        <MeasurementSection />
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
