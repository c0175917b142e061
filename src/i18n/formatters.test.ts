import { expect, test } from 'vitest'
import { createI18n } from './createI18n'
import { formatAudioFormat } from './formatAudioFormat'
import { formatByteCount } from './formatByteCount'
import { formatDuration, formatTimecode } from './formatDuration'

const english = createI18n(['en-GB']).t
const french = createI18n(['fr-CA']).t

test.each([
  [999, '0:00', '00:00'],
  [42_000, '0:42', '00:42'],
  [3_599_999, '59:59', '59:59'],
  [3_600_000, '1:00:00', '1:00:00'],
])(
  '%i ms is the duration %s and the timecode %s',
  (milliseconds, duration, timecode) => {
    expect(formatDuration(milliseconds)).toBe(duration)
    expect(formatTimecode(milliseconds)).toBe(timecode)
  }
)

test('a lossless summary gives depth, rate and channels in the language', () => {
  const format = {
    container: 'flac',
    bitDepth: 24,
    sampleRateHz: 44100,
    channels: 2,
  }
  expect(formatAudioFormat(english, format)).toBe('FLAC 24/44.1 stereo')
  expect(formatAudioFormat(french, format)).toBe('FLAC 24/44,1 stéréo')
})

test('an AAC summary gives the bitrate', () => {
  const format = { container: 'aac', bitrateKbps: 128, channels: 1 }
  expect(formatAudioFormat(english, format)).toBe('AAC 128 kbps mono')
})

test('sizes use the decimal mark and unit of the language', () => {
  expect(formatByteCount(english, 28_500_000)).toBe('28.5 MB')
  expect(formatByteCount(french, 28_500_000)).toBe('28,5 Mo')
})
