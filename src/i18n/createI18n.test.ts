import { expect, test } from 'vitest'
import { createI18n } from './createI18n'
import { en } from './locales/en'
import { fr } from './locales/fr'

function listPlaceholders(translations) {
  if (typeof translations === 'string') {
    return [...translations.matchAll(/{{(\w+)/g)]
      .map((match) => match[1])
      .sort()
  }
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [
      key,
      listPlaceholders(value),
    ])
  )
}

test('the first supported device language is used', () => {
  expect(createI18n(['de-DE', 'fr-CH', 'en-US']).language).toBe('fr')
})

test('an unsupported device language falls back to English', () => {
  expect(createI18n(['ja-JP']).language).toBe('en')
})

test('French has the keys and placeholders of English', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en))
})
