import type { StoreApi } from 'zustand/vanilla'
import type { FeatureDependencies } from '../FeatureDependencies'
import type { InputCoordinator } from '../inputs/createInputCoordinator'
import type { SettingsState } from '../settings/createSettingsStore'
import type { TakesStore } from '../takes/createTakesStore'

export type RecorderDependencies = FeatureDependencies & {
  settings: StoreApi<SettingsState>
  takes: TakesStore
  inputs: InputCoordinator
}
