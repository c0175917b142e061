import { expect, onTestFinished, test, vi } from 'vitest'
import { createMeter } from './createMeter'
import { isClipLevel } from './meterBallistics'
import { getMeterPosition } from './meterScale'

function feedLevel(meter, peak, durationMs = 50) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    meter.getState().addLevels([{ peak, rms: peak / Math.SQRT2 }])
  }
  return meter.getState().channels[0]
}

test('a full-scale sine reads 0 dBFS peak and -3.0 RMS at once', () => {
  const reading = feedLevel(createMeter(), 1)
  expect(reading.peakDb).toBe(0)
  expect(reading.rmsDb).toBeCloseTo(-3.0, 1)
})

test('the peak falls 20 dB in 1.7 s', () => {
  const meter = createMeter()
  feedLevel(meter, 1)
  expect(feedLevel(meter, 0, 1700).peakDb).toBeCloseTo(-20)
})

test('the hold lasts 2 s, then drops to the peak', () => {
  const meter = createMeter()
  feedLevel(meter, 1)
  expect(feedLevel(meter, 0, 2000).holdDb).toBe(0)
  const reading = feedLevel(meter, 0)
  expect(reading.holdDb).toBe(reading.peakDb)
})

test('one overload keeps the clip lamp lit until the meter is cleared', () => {
  const meter = createMeter()
  feedLevel(meter, 0.99)
  expect(isClipLevel(feedLevel(meter, 0.1, 60_000).maxDb)).toBe(true)
  meter.getState().clearReading()
  expect(isClipLevel(feedLevel(meter, 0.98).maxDb)).toBe(false)
})

test('the figures change four times a second', () => {
  const meter = createMeter()
  const distinctFigures = new Set()
  meter.subscribe(({ figures }) => distinctFigures.add(figures))
  feedLevel(meter, 0.5, 1000)
  expect(distinctFigures.size).toBe(4)
})

test('a held peak does not carry over into the next visit', () => {
  const meter = createMeter()
  feedLevel(meter, 1)
  meter.getState().holdReading()
  expect(feedLevel(meter, 0.01).peakDb).toBeCloseTo(-40)
})

test('a live reading is removed when levels stop, and a held one is not', () => {
  vi.useFakeTimers()
  onTestFinished(() => vi.useRealTimers())
  const [liveMeter, heldMeter] = [createMeter(), createMeter()]
  feedLevel(liveMeter, 0.5)
  feedLevel(heldMeter, 0.5)
  heldMeter.getState().holdReading()
  vi.advanceTimersByTime(1000)
  expect(liveMeter.getState().figures).toHaveLength(0)
  expect(heldMeter.getState().figures).toHaveLength(1)
})

test.each([
  [-Infinity, 0],
  [-90, 0],
  [-70, 0.08],
  [-30, 0.56],
  [0, 1],
  [3, 1],
])('%d dBFS is drawn at %d of the scale', (levelDb, expected) => {
  expect(getMeterPosition(levelDb)).toBeCloseTo(expected)
})
