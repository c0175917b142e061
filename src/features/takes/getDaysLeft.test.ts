import { expect, test } from 'vitest'
import { getDaysLeft } from './getDaysLeft'

test.each([
  ['2027-01-01T00:00:00Z', 30],
  ['2027-01-30T23:59:59Z', 1],
  ['2027-01-31T00:00:00Z', 0],
  ['2020-01-01T00:00:00Z', 30],
  ['an invalid date', 30],
])(
  'at %s, a take deleted on 1 January 2027 has %i days left',
  (now, expected) => {
    expect(
      getDaysLeft({ deletedAt: '2027-01-01T01:00:00+01:00' }, new Date(now))
    ).toBe(expected)
  }
)

test('a take without a deletion date never expires', () => {
  expect(getDaysLeft({ deletedAt: null }, new Date())).toBe(30)
})
