import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import {
  buildSegment,
  buildTake,
  EARBUDS,
} from '../../../test/support/buildTake'
import { createTakeSearch } from './createTakeSearch'

const TAKES = [
  buildTake({ name: 'Chœur de l’Été' }),
  buildTake({ name: 'Owl', notes: 'Tawny,\nfar away' }),
  buildTake({ name: 'Tram', streetName: 'Hauptstraße' }),
  buildTake({
    name: 'Call',
    segments: [buildSegment(), buildSegment(EARBUDS)],
  }),
]

function findNames(query, language = 'en') {
  return createTakeSearch(createI18n([language]).t)
    .findTakes(TAKES, query)
    .map(({ name }) => name)
}

test.each([
  ['OWL', ['Owl']],
  ["choeur de l'ete", ['Chœur de l’Été']],
  ['e\u0301te\u0301', ['Chœur de l’Été']],
  ['  tawny,\u00a0  far ', ['Owl']],
  ['hauptstrasse', ['Tram']],
  ['earbuds call', ['Call']],
  ['.*', []],
])('%j finds %j', (query, expectedNames) => {
  expect(findNames(query)).toEqual(expectedNames)
})

test('a blank query finds every take', () => {
  expect(findNames('  ')).toHaveLength(TAKES.length)
})

test('a built-in mic is found by its name in the current language', () => {
  expect(findNames('arriere', 'fr')).toHaveLength(TAKES.length)
})
