import { createInstance, type i18n as I18n } from 'i18next'
import { en } from './locales/en'
import { fr } from './locales/fr'

const RESOURCES = { en: { translation: en }, fr: { translation: fr } }

/** Uses the first of `languageTags` that the app is translated into, else English. */
export function createI18n(languageTags: string[]): I18n {
  const language = languageTags
    .map((tag) => tag.replace(/-.*/, ''))
    .find((code) => code in RESOURCES)
  const i18n = createInstance()
  void i18n.init({
    resources: RESOURCES,
    lng: language ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return i18n
}
