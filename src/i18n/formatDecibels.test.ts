import { expect, test } from 'vitest'
import { createI18n } from './createI18n'
import { formatDecibels } from './formatDecibels'

test.each([
  ['en', -9.24, '−9.2'],
  ['fr', -9.24, '−9,2'],
  ['en', -0.01, '0.0'],
  ['en', -Infinity, '−∞'],
  ['en', null, '–'],
])('in %s, a level of %s reads %s', (language, levelDb, expected) => {
  expect(formatDecibels(createI18n([language]).t, levelDb)).toBe(expected)
})
