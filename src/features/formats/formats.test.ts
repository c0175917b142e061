import { expect, test } from 'vitest'
import { createAudioFormat } from './createAudioFormat'
import { estimateBytesPerSecond } from './estimateBytesPerSecond'

function createStereoFormat(container) {
  return createAudioFormat(
    { container, sampleRateHz: 96000, bitDepth: 24, bitrateKbps: 64 },
    2
  )
}

test('a lossless format has no bitrate', () => {
  expect(createStereoFormat('flac')).toMatchObject({
    bitDepth: 24,
    bitrateKbps: null,
  })
})

test('AAC has no bit depth and runs at 48 kHz at most', () => {
  expect(createStereoFormat('aac')).toMatchObject({
    bitDepth: null,
    sampleRateHz: 48000,
  })
})

test.each([
  ['wav', 576_000],
  ['flac', 345_600],
  ['alac', 345_600],
  ['aac', 8000],
])('%s is estimated at %i bytes a second', (container, expected) => {
  expect(estimateBytesPerSecond(createStereoFormat(container))).toBe(expected)
})
