import { expect, test } from 'vitest'
import { createToastStore } from '@/components/toast/createToastStore'
import { createI18n } from '@/i18n/createI18n'
import { createSettingsStore } from './createSettingsStore'

const { t } = createI18n(['en'])

function createMemoryStorage(json = null) {
  return {
    getItem: async () => json,
    setItem: async (_key, value) => {
      json = value
    },
  }
}

async function loadStore(keyValueStorage, toasts = createToastStore()) {
  const store = createSettingsStore({
    services: { keyValueStorage },
    t,
    toasts,
  })
  await store.getState().loadSettings()
  return store.getState()
}

test('a fresh install records mono FLAC 24/48 with the options off', async () => {
  const { settings } = await loadStore(createMemoryStorage())
  expect(settings).toMatchObject({
    defaultContainer: 'flac',
    defaultBitDepth: 24,
    defaultSampleRateHz: 48000,
    defaultBitrateKbps: 192,
    preferStereo: false,
    measurementModeDefault: false,
    nameByStreet: false,
  })
})

test('changes made in quick succession all survive a restart', async () => {
  const storage = createMemoryStorage()
  const { updateSettings } = await loadStore(storage)
  await Promise.all([
    updateSettings({ defaultContainer: 'wav' }),
    updateSettings({ preferStereo: true }),
  ])
  const { settings } = await loadStore(storage)
  expect(settings).toMatchObject({
    defaultContainer: 'wav',
    preferStereo: true,
  })
})

test('an invalid field takes its default and the others are kept', async () => {
  const { settings } = await loadStore(
    createMemoryStorage('{"defaultBitDepth":12,"defaultContainer":"alac"}')
  )
  expect(settings).toMatchObject({
    defaultBitDepth: 24,
    defaultContainer: 'alac',
  })
})

test('a failed save is shown', async () => {
  const toasts = createToastStore()
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('ENOSPC')),
  }
  const { updateSettings } = await loadStore(storage, toasts)
  await updateSettings({ preferStereo: true })
  expect(toasts.getState().toasts[0].message).toContain('could not be saved')
})
