import { createStore, type StoreApi } from 'zustand/vanilla'
import {
  SETTINGS_FORMAT_VERSION,
  settingsSchema,
  type Settings,
} from '@/types/settings'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { FeatureDependencies } from '../FeatureDependencies'

const STORAGE_KEY = 'settings'

export type SettingsState = {
  settings: Settings
  loadSettings(): Promise<void>
  /** Applies at once and persists in the background. A failure is shown as a toast. */
  updateSettings(changes: Partial<Settings>): Promise<void>
}

export function createSettingsStore({
  services,
  t,
  toasts,
}: FeatureDependencies): StoreApi<SettingsState> {
  const enqueueWrite = createSerialQueue()

  function showFailure(message: string): void {
    toasts.getState().showToast({ message, icon: 'triangle-alert' })
  }

  return createStore<SettingsState>()((set, get) => ({
    settings: settingsSchema.parse({}),

    async loadSettings() {
      try {
        const json = await services.keyValueStorage.getItem(STORAGE_KEY)
        if (json !== null)
          set({ settings: settingsSchema.parse(JSON.parse(json)) })
      } catch {
        showFailure(t('settings.loadFailed'))
      }
    },

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes }
      set({ settings })
      const json = JSON.stringify({
        version: SETTINGS_FORMAT_VERSION,
        ...settings,
      })
      try {
        await enqueueWrite(() =>
          services.keyValueStorage.setItem(STORAGE_KEY, json)
        )
      } catch {
        showFailure(t('settings.saveFailed'))
      }
    },
  }))
}
