import { expect, test } from 'vitest'
import { estimateSecondsLeft } from './freeSpace'

const MONO_FLAC = {
  container: 'flac',
  sampleRateHz: 48000,
  bitDepth: 24,
  bitrateKbps: null,
  channels: 1,
}
const FREE_BYTES = 86_400_000

function estimateAfter(seconds, bytesPerSecond) {
  const written = {
    frameCount: seconds * 48000,
    fileSizeBytes: seconds * bytesPerSecond,
  }
  return estimateSecondsLeft(FREE_BYTES, MONO_FLAC, written)
}

test('before a take, the time left follows the nominal data rate', () => {
  expect(estimateSecondsLeft(FREE_BYTES, MONO_FLAC, null)).toBe(1000)
})

test('a take that compresses badly shortens the estimate', () => {
  expect(estimateAfter(60, 144_000)).toBe(600)
})

test('a take that compresses well does not lengthen the estimate', () => {
  expect(estimateAfter(60, 10_000)).toBe(1000)
})
