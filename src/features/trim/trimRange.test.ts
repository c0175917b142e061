import fc from 'fast-check'
import { expect, test } from 'vitest'
import { moveRangeEdge } from './trimRange'

const TAKE = { sampleRateHz: 44100, frameCount: 98_000 }
const WHOLE_TAKE = { fromFrame: 0, toFrame: TAKE.frameCount }

test('an edge snaps to a tenth of a second', () => {
  expect(moveRangeEdge(TAKE, WHOLE_TAKE, 'fromFrame', 45_000).fromFrame).toBe(
    44100
  )
})

test('the end can return to the last frame, which is between two steps', () => {
  expect(
    moveRangeEdge(TAKE, { fromFrame: 0, toFrame: 4410 }, 'toFrame', 98_001)
  ).toEqual(WHOLE_TAKE)
})

test('any sequence of moves leaves at least a tenth of a second inside the take', () => {
  const moves = fc.array(
    fc.tuple(
      fc.constantFrom('fromFrame', 'toFrame'),
      fc.integer({ min: -20_000, max: 120_000 })
    )
  )
  fc.assert(
    fc.property(moves, (sequence) => {
      const { fromFrame, toFrame } = sequence.reduce(
        (range, [edge, frame]) => moveRangeEdge(TAKE, range, edge, frame),
        WHOLE_TAKE
      )
      expect(fromFrame).toBeGreaterThanOrEqual(0)
      expect(toFrame - fromFrame).toBeGreaterThanOrEqual(4410)
      expect(toFrame).toBeLessThanOrEqual(TAKE.frameCount)
    }),
    { seed: 1 }
  )
})
