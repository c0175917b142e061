import type { StoreApi } from 'zustand/vanilla'
import { EngineError, hasErrorCode } from '@/services/EngineError'
import type { EngineEvent } from '@/types/engineEvent'
import type { FeatureDependencies } from '../FeatureDependencies'
import type { SettingsState } from '../settings/createSettingsStore'
import { compareInputs } from './compareInputs'
import { createComparisonStore } from './createComparisonStore'
import { createInputListStore } from './createInputListStore'
import { createStreamOwner } from './createStreamOwner'
import { createTakeInputStore, type TakeInput } from './createTakeInputStore'
import {
  planComparison,
  planInputChoice,
  type ComparisonPlan,
} from './inputPlans'
import type { InputChoice } from './negotiateInput'

export type InputConsumer = 'picker' | 'recordScreen'

type Plan =
  | { kind: 'closed' }
  | { kind: 'comparison'; comparison: ComparisonPlan }
  | { kind: 'takeInput'; choice: InputChoice }

/**
 * Decides which streams are open. The plan is a function of the visible screens, the settings and
 * the connected inputs, and each change of plan starts a new stream session.
 */
export function createInputCoordinator(
  dependencies: FeatureDependencies,
  settingsStore: StoreApi<SettingsState>
) {
  const { audioEngine, device } = dependencies.services
  const list = createInputListStore(dependencies)
  const comparison = createComparisonStore()
  const takeInput = createTakeInputStore(dependencies)
  const streamOwner = createStreamOwner(audioEngine)
  const consumerCounts = { picker: 0, recordScreen: 0 }
  // While reserved the plan is frozen. The recorder releases it once it knows that no take runs.
  let isReserved = true
  let currentPlanKey: string | null = null
  let takeInputOpening = Promise.resolve()

  function planTakeInput(): Plan {
    const choice = planInputChoice(
      list.getState().inputs,
      settingsStore.getState().settings,
      takeInput.getState().measurementMode
    )
    return choice ? { kind: 'takeInput', choice } : { kind: 'closed' }
  }

  function createPlan(): Plan {
    if (!device.isInForeground()) return { kind: 'closed' }
    if (consumerCounts.picker > 0) {
      const { settings } = settingsStore.getState()
      return {
        kind: 'comparison',
        comparison: planComparison(
          list.getState(),
          settings,
          comparison.getState()
        ),
      }
    }
    return consumerCounts.recordScreen > 0
      ? planTakeInput()
      : { kind: 'closed' }
  }

  function applyPlan(plan: Plan): void {
    // Plugging any port in or out can change what the system grants.
    const { inputs } = list.getState()
    const planKey = JSON.stringify([plan, inputs])
    if (planKey === currentPlanKey) return
    currentPlanKey = planKey

    streamOwner.endSession()
    takeInput.getState().clearInput()
    comparison.getState().retainHeldRows(inputs.map(({ id }) => id))
    if (plan.kind === 'comparison') {
      const session = streamOwner.startSession()
      compareInputs(audioEngine, session, comparison, plan.comparison).catch(
        (error) => {
          if (!hasErrorCode(error, 'cancelled')) throw error
        }
      )
    } else if (plan.kind === 'takeInput') {
      const session = streamOwner.startSession()
      takeInputOpening = takeInput.getState().openInput(session, plan.choice)
      // The store shows the failure, and reserveInput rejects with it.
      takeInputOpening.catch(() => {})
    }
  }

  function updatePlan(): void {
    if (!isReserved) applyPlan(createPlan())
  }

  function restartPlan(): void {
    currentPlanKey = null
    updatePlan()
  }

  /** Returns the function that removes the consumer. */
  function addConsumer(consumer: InputConsumer): () => void {
    consumerCounts[consumer]++
    updatePlan()
    return () => {
      consumerCounts[consumer]--
      updatePlan()
      if (consumerCounts.picker === 0) comparison.getState().resetComparison()
    }
  }

  /** Keeps the take's input open, opening it first if need be, until releaseInput. */
  async function reserveInput(): Promise<TakeInput> {
    isReserved = true
    const { errorMessage, isRouteLost } = takeInput.getState()
    if (errorMessage !== null || isRouteLost) currentPlanKey = null
    const plan = planTakeInput()
    applyPlan(plan)
    if (plan.kind === 'takeInput') await takeInputOpening
    const { input } = takeInput.getState()
    if (input) return input
    const { permission } = list.getState()
    throw new EngineError(
      permission === 'granted' ? 'inputUnavailable' : 'denied',
      `no input is listed; the permission is ${permission}`
    )
  }

  /** Reserves the stream of a take that an earlier JavaScript runtime started. */
  function adoptInput(input: TakeInput): void {
    isReserved = true
    takeInput.getState().setMeasurementMode(input.choice.measurementMode)
    takeInput.getState().attachInput(streamOwner.startSession(), input)
  }

  function releaseInput(): void {
    isReserved = false
    restartPlan()
  }

  function handleEngineEvent(event: EngineEvent): void {
    if (event.type === 'inputsChanged') void list.getState().refreshInputs()
    if (event.type === 'levels' || event.type === 'routeChanged') {
      streamOwner.handleStreamEvent(event)
    }
  }

  function handleForegroundChange(isInForeground: boolean): void {
    void audioEngine.setLiveUpdatesEnabled(isInForeground)
    // The permission may have been changed in the system's settings.
    if (isInForeground) void list.getState().refreshInputs()
    updatePlan()
  }

  function handleSettingsChange(state: SettingsState, previous: SettingsState) {
    const { measurementModeDefault } = state.settings
    if (measurementModeDefault !== previous.settings.measurementModeDefault) {
      takeInput.getState().setMeasurementMode(measurementModeDefault)
    }
    updatePlan()
  }

  /** Returns the function that stops listening and closes every stream but a take's. */
  function startListening(): () => void {
    const listenerRemovers = [
      audioEngine.addEventListener(handleEngineEvent),
      device.addForegroundListener(handleForegroundChange),
      settingsStore.subscribe(handleSettingsChange),
      list.subscribe(updatePlan),
      comparison.subscribe(updatePlan),
      takeInput.subscribe(updatePlan),
    ]
    void audioEngine.setLiveUpdatesEnabled(device.isInForeground())
    return () => {
      listenerRemovers.forEach((removeListener) => removeListener())
      isReserved = true
      streamOwner.endSession()
    }
  }

  return {
    list,
    comparison,
    takeInput,
    addConsumer,
    restartPlan,
    reserveInput,
    adoptInput,
    releaseInput,
    startListening,
  }
}

export type InputCoordinator = ReturnType<typeof createInputCoordinator>
