import { expect, test } from 'vitest'
import { addLivePeak, createLivePeaks } from './livePeaks'

test('a three-hour waveform stays bounded and keeps a single peak in position', () => {
  const updateCount = 3 * 3600 * 10
  let peaks = createLivePeaks(48000)
  for (let index = 1; index <= updateCount; index++) {
    peaks = addLivePeak(
      peaks,
      index * 4800,
      index === updateCount / 4 ? 1 : 0.1
    )
  }
  expect(peaks.buckets.length).toBeLessThanOrEqual(256)
  expect(peaks.buckets.indexOf(1) / peaks.buckets.length).toBeCloseTo(0.25, 1)
})

test('a span without updates is given no level', () => {
  const peaks = addLivePeak(createLivePeaks(48000), 4 * 4800, 0.5)
  expect(peaks.buckets).toEqual([0, 0, 0, 0.5])
})
