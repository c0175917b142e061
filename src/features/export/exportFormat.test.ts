import { expect, test } from 'vitest'
import { buildTake } from '../../../test/support/buildTake'
import { createExportFormat, isUpwardConversion } from './exportFormat'

test.each([
  [{ bitDepth: 16 }, { bitDepth: 24 }, true],
  [{ sampleRateHz: 48000 }, { sampleRateHz: 96000 }, true],
  [{ container: 'aac' }, { container: 'flac' }, true],
  [{ container: 'aac' }, { container: 'aac', bitrateKbps: 256 }, true],
  [{ container: 'flac' }, { container: 'wav' }, false],
  [{ bitDepth: 24 }, { bitDepth: 16 }, false],
  [{ container: 'wav' }, { container: 'aac' }, false],
])('%o to %o is an upward conversion: %s', (source, target, expected) => {
  expect(isUpwardConversion(buildTake(source), buildTake(target))).toBe(
    expected
  )
})

test('AAC keeps the rate of the take, whatever the hidden rate field holds', () => {
  const options = {
    container: 'aac',
    sampleRateHz: 96000,
    bitDepth: 24,
    bitrateKbps: 128,
  }
  expect(
    createExportFormat(buildTake({ sampleRateHz: 44100 }), options).sampleRateHz
  ).toBe(44100)
})
