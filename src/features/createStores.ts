import { createToastStore } from '@/components/toast/createToastStore'
import { createI18n } from '@/i18n/createI18n'
import type { Services } from '@/services/Services'
import { createExportStore } from './export/createExportStore'
import { createInputCoordinator } from './inputs/createInputCoordinator'
import { createPlaybackStore } from './playback/createPlaybackStore'
import { createRecorderStore } from './recorder/createRecorderStore'
import { createSettingsStore } from './settings/createSettingsStore'
import { createTakesStore } from './takes/createTakesStore'
import { createTrimStore } from './trim/createTrimStore'

/** Wires the features together. Nothing runs until startStores. */
export function createStores(services: Services) {
  const i18n = createI18n(services.device.getLanguageTags())
  const toasts = createToastStore()
  const dependencies = { services, t: i18n.t, toasts }

  const settings = createSettingsStore(dependencies)
  const takes = createTakesStore(dependencies, settings)
  const inputs = createInputCoordinator(dependencies, settings)
  const recorder = createRecorderStore({
    ...dependencies,
    settings,
    takes,
    inputs,
  })
  const playback = createPlaybackStore(dependencies, takes)
  const trim = createTrimStore(dependencies, takes, playback)
  const exporter = createExportStore(dependencies, takes)

  return {
    services,
    i18n,
    toasts,
    settings,
    takes,
    inputs,
    recorder,
    playback,
    trim,
    exporter,
  }
}

export type Stores = ReturnType<typeof createStores>
