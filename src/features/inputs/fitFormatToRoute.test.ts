import { expect, test } from 'vitest'
import { createRoute } from '../../../test/support/createRoute'
import { fitFormatToRoute } from './fitFormatToRoute'

const STEREO_FLAC = {
  container: 'flac',
  sampleRateHz: 96000,
  bitDepth: 24,
  bitrateKbps: null,
  channels: 2,
}

test.each([
  ['flac', 96000, 96000, 96000],
  ['flac', 96000, 48000, 48000],
  ['flac', 48000, 44100, 44100],
  ['flac', 96000, 88200, 48000],
  ['flac', 96000, 192000, 96000],
  ['flac', 96000, 24000, 48000],
  ['flac', 44100, 16000, 44100],
  ['aac', 48000, 96000, 48000],
])(
  '%s asked at %i Hz from a %i Hz source is written at %i Hz',
  (container, sampleRateHz, sourceRateHz, expected) => {
    const route = createRoute({
      sampleRateHz: sourceRateHz,
      hardwareSampleRateHz: sourceRateHz,
    })
    const requested = { ...STEREO_FLAC, container, sampleRateHz }
    expect(fitFormatToRoute(requested, route).sampleRateHz).toBe(expected)
  }
)

test('audio that the system upsampled is not called 96 kHz', () => {
  const route = createRoute({
    sampleRateHz: 96000,
    hardwareSampleRateHz: 48000,
  })
  expect(fitFormatToRoute(STEREO_FLAC, route).sampleRateHz).toBe(48000)
})

test('mono hardware delivered on two channels makes a mono file', () => {
  const route = createRoute({ channels: 2, hardwareChannels: 1 })
  expect(fitFormatToRoute(STEREO_FLAC, route).channels).toBe(1)
})
