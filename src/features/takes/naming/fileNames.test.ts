import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createFileName } from './fileNames'

test.each([
  ['Mill Lane', 'Mill Lane.flac'],
  ['夜の鳥 🐦', '夜の鳥 🐦.flac'],
  ['../../take', '_.._take.flac'],
  ['.hidden. ', 'hidden.flac'],
  ['...', '_.flac'],
  ['NUL', 'NUL_.flac'],
  ['a\\b\n"c"\ud83d', 'a_b__c__.flac'],
])('the take %j is stored as %j', (takeName, expected) => {
  expect(createFileName(takeName, 'flac')).toBe(expected)
})

test('any name gives a visible FAT file name of at most 255 bytes in either Unicode form', () => {
  const takeNames = fc.oneof(
    ...['binary', 'binary-ascii', 'grapheme'].map((unit) =>
      fc.string({ unit, minLength: 1, maxLength: 120, size: 'max' })
    )
  )
  fc.assert(
    fc.property(takeNames, (takeName) => {
      const fileName = createFileName(takeName, 'flac', ' 12')
      expect(fileName).toMatch(/^(?!\.)[^\p{Cc}"*/:<>?\\|]+ 12\.flac$/u)
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(
        255
      )
    }),
    { seed: 1, numRuns: 300 }
  )
})
