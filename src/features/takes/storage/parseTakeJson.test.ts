import { expect, test } from 'vitest'
import { buildTake } from '../../../../test/support/buildTake'
import { parseTakeJson } from './parseTakeJson'

test('a JSON with a byte order mark and CRLF line ends reads the same', () => {
  const take = buildTake({ notes: 'Two\nlines' })
  const json = `\uFEFF${JSON.stringify(take, null, 2).replaceAll('\n', '\r\n')}\r\n`
  expect(parseTakeJson(json)).toEqual(take)
})

test.each(['../Take.wav', '/Take.wav', 'Old/Take.wav', '..'])(
  'the file path %j is rejected',
  (filePath) => {
    expect(parseTakeJson(JSON.stringify(buildTake({ filePath })))).toBeNull()
  }
)
