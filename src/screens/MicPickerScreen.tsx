import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { describeSubstitution } from '@/features/inputs/describeSubstitution'
import { findEffectiveInput } from '@/features/inputs/inputDevices'
import { canMeterInput, planComparison } from '@/features/inputs/inputPlans'
import {
  useComparison,
  useInputConsumer,
  useInputList,
} from '@/features/inputs/useInputs'
import { useSettings } from '@/features/settings/useSettings'
import { MicAccessState } from './micPicker/components/MicAccessState'
import { MicRow } from './micPicker/components/MicRow'

const SCOPES = ['all', 'selected'] as const

export function MicPickerScreen() {
  const { t } = useTranslation()
  const list = useInputList()
  const { settings } = useSettings()
  const setScope = useComparison((state) => state.setScope)
  const needsProcessing = useComparison((state) => state.needsProcessing)
  const scope = useComparison(
    (state) => planComparison(list, settings, state).scope
  )
  useInputConsumer('picker', useIsFocused())

  const selectedInput = findEffectiveInput(
    list.inputs,
    settings.selectedInputId
  )
  if (!selectedInput) {
    return (
      <Sheet title={t('inputs.title')}>
        <MicAccessState />
      </Sheet>
    )
  }

  const substitution = describeSubstitution(
    t,
    settings.selectedInputId,
    selectedInput
  )
  return (
    <Sheet
      title={t('inputs.title')}
      subtitle={t(scope ? 'inputs.subtitleInTurn' : 'inputs.subtitleTogether')}
    >
      {scope && (
        <View style={styles.group}>
          <SegmentedControl
            accessibleName={t('inputs.scope')}
            values={SCOPES}
            selectedValue={scope}
            getLabel={(value) => t(`inputs.scopes.${value}`)}
            onChange={setScope}
          />
          <Typography variant="caption" color="muted">
            {t(`inputs.scopeHints.${scope}`)}
          </Typography>
        </View>
      )}
      {needsProcessing && <Banner message={t('inputs.processingHint')} />}
      {substitution !== null && <Banner icon="unplug" message={substitution} />}
      <View
        role="radiogroup"
        aria-label={t('inputs.title')}
        style={styles.group}
      >
        {list.inputs.map((input) => (
          <MicRow
            key={input.id}
            input={input}
            isSelected={input === selectedInput}
            canMeter={canMeterInput(input, selectedInput)}
          />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
})
