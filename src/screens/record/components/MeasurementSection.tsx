import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { PressableRow } from '@/components/PressableRow'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { judgeTakeInput } from '@/features/inputs/judgeProcessing'
import { useTakeInput } from '@/features/inputs/useInputs'
import {
  describeProcessing,
  type ProcessingStatus,
} from '@/features/recorder/describeProcessing'
import { useIsTakeActive, useRecorder } from '@/features/recorder/useRecorder'
import { VerdictLabel } from './VerdictLabel'

function useProcessingStatus(): ProcessingStatus {
  const { t } = useTranslation()
  const { input, errorMessage, measurementMode } = useTakeInput()
  const segments = useRecorder(({ take }) => take?.segments)
  if (input && measurementMode) {
    return describeProcessing(t, judgeTakeInput(input), segments)
  }
  const pendingText = t(
    errorMessage === null ? 'recorder.checkingInput' : 'recorder.notChecked'
  )
  return {
    verdict: { status: 'off' },
    text: measurementMode ? pendingText : t('recorder.standardProcessing'),
  }
}

export function MeasurementSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { measurementMode, setMeasurementMode } = useTakeInput()
  const isTakeActive = useIsTakeActive()
  const status = useProcessingStatus()
  return (
    <Section>
      <SwitchRow
        label={t('recorder.measurementMode')}
        isOn={measurementMode}
        onChange={setMeasurementMode}
        isLocked={isTakeActive}
      />
      <PressableRow
        role="button"
        aria-label={t('recorder.openReport', { status: status.text })}
        onPress={() => navigation.navigate('InputReport')}
      >
        <VerdictLabel {...status} />
        <Icon name="chevron-right" size={18} color="muted" />
      </PressableRow>
    </Section>
  )
}
