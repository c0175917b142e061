import { expect, test } from 'vitest'
import { parseTimeInput } from './parseTimeInput'

test.each([
  ['2', 2000],
  [' 2,5 ', 2500],
  ['.5', 500],
  ['90', 90_000],
  ['1:02.5', 62_500],
  ['１：０２', 62_000],
  ['2:41:07', 9_667_000],
])('%j is %i ms', (text, expectedMs) => {
  expect(parseTimeInput(text)).toBe(expectedMs)
})

test.each(['', '-1', '1:', '1.2.3', '1:2:3:4', 'ten'])(
  '%j is not a time',
  (text) => {
    expect(parseTimeInput(text)).toBeNull()
  }
)
