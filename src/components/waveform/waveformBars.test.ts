import { expect, test } from 'vitest'
import { convertPeaksToBarHeights } from './waveformBars'

test('a take at -70 dBFS fills the height', () => {
  expect(convertPeaksToBarHeights([0.0003, 0.000075], 2)).toEqual([1, 0.5])
})

test('a single peak is never lost between two bars', () => {
  for (let peakIndex = 0; peakIndex < 100; peakIndex++) {
    const peaks = Array.from({ length: 100 }, (_, index) =>
      Number(index === peakIndex)
    )
    expect(convertPeaksToBarHeights(peaks, 7)).toContain(1)
  }
})

test('fewer peaks than bars are stretched', () => {
  expect(convertPeaksToBarHeights([1, 0], 4)).toEqual([1, 1, 0, 0])
})

test('digital silence is flat', () => {
  expect(convertPeaksToBarHeights([0, 0], 2)).toEqual([0, 0])
})
