import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useSettings } from '../settings/useSettings'
import { useStores } from '../StoresContext'
import type { ComparisonState } from './createComparisonStore'
import type { InputConsumer } from './createInputCoordinator'
import type { InputListState } from './createInputListStore'
import type { TakeInputState } from './createTakeInputStore'
import { findEffectiveInput, identifyRoute } from './inputDevices'
import { identifyInput } from './inputIdentity'

export function useInputList(): InputListState {
  return useStore(useStores().inputs.list)
}

export function useTakeInput(): TakeInputState {
  return useStore(useStores().inputs.takeInput)
}

export function useComparison<Slice>(
  selector: (state: ComparisonState) => Slice
): Slice {
  return useStore(useStores().inputs.comparison, selector)
}

/** Keeps the consumer's streams open while the component is mounted and `isEnabled`. */
export function useInputConsumer(consumer: InputConsumer, isEnabled: boolean) {
  const { addConsumer } = useStores().inputs
  useEffect(
    () => (isEnabled ? addConsumer(consumer) : undefined),
    [addConsumer, consumer, isEnabled]
  )
}

/** The routed mic while one is open, and otherwise the mic that would be opened. */
export function useCurrentMicName(): string {
  const { t } = useTranslation()
  const { inputs } = useInputList()
  const { input } = useTakeInput()
  const { selectedInputId } = useSettings().settings
  if (input) return identifyRoute(t, inputs, input.route).name
  const inputId =
    findEffectiveInput(inputs, selectedInputId)?.id ?? selectedInputId
  return inputId === null ? t('inputs.title') : identifyInput(t, inputId).name
}
