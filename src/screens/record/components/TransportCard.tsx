import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { ButtonRow, halfWidthStyle } from '@/components/ButtonRow'
import type { TakePhase } from '@/features/recorder/takePhase'
import { useRecorder } from '@/features/recorder/useRecorder'
import { useStores } from '@/features/StoresContext'

const DOUBLE_TAP_INTERVAL_MS = 350

type Command =
  'startTake' | 'pauseTake' | 'resumeTake' | 'stopTake' | 'postponeSave'

type TransportButtonsProps = {
  phase: TakePhase
  onCommand: (command: Command) => void
}

function TransportButtons({ phase, onCommand }: TransportButtonsProps) {
  const { t } = useTranslation()
  if (phase === 'idle' || phase === 'starting') {
    return (
      <Button
        label={t('recorder.record')}
        icon="circle-dot"
        variant="record"
        isBusy={phase === 'starting'}
        onPress={() => onCommand('startTake')}
      />
    )
  }
  if (phase === 'saveFailed') {
    return (
      <ButtonRow>
        <Button
          label={t('recorder.later')}
          variant="neutralOutline"
          onPress={() => onCommand('postponeSave')}
          style={halfWidthStyle}
        />
        <Button
          label={t('common.tryAgain')}
          onPress={() => onCommand('stopTake')}
          style={halfWidthStyle}
        />
      </ButtonRow>
    )
  }
  const isPaused = phase === 'paused' || phase === 'interrupted'
  return (
    <ButtonRow>
      <Button
        label={t(isPaused ? 'recorder.resume' : 'recorder.pause')}
        icon={isPaused ? 'circle-dot' : 'pause'}
        variant={isPaused ? 'recordTint' : 'neutral'}
        isDisabled={phase === 'saving'}
        onPress={() => onCommand(isPaused ? 'resumeTake' : 'pauseTake')}
        style={halfWidthStyle}
      />
      <Button
        label={t('recorder.stop')}
        icon="square"
        variant="record"
        isBusy={phase === 'saving'}
        onPress={() => onCommand('stopTake')}
        style={halfWidthStyle}
      />
    </ButtonRow>
  )
}

/** `isSaved` keeps Record from coming back while the screen gives way to Take Detail. */
export function TransportCard({ isSaved }: { isSaved: boolean }) {
  const { recorder } = useStores()
  const phase = useRecorder((state) => state.phase)
  // The buttons change under the finger, so the second tap on Record would land on Stop.
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(false)

  useEffect(() => {
    if (!isIgnoringTaps) return
    const timer = setTimeout(
      () => setIsIgnoringTaps(false),
      DOUBLE_TAP_INTERVAL_MS
    )
    return () => clearTimeout(timer)
  }, [isIgnoringTaps])

  function handleCommand(command: Command) {
    setIsIgnoringTaps(true)
    void recorder.getState()[command]()
  }

  return (
    <ActionCard>
      <TransportButtons
        phase={isSaved ? 'saving' : phase}
        onCommand={handleCommand}
      />
      {isIgnoringTaps && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </ActionCard>
  )
}
