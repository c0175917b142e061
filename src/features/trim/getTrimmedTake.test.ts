import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import {
  buildSegment,
  buildTake,
  EARBUDS,
} from '../../../test/support/buildTake'
import { getTrimmedTake } from './getTrimmedTake'

const { t } = createI18n(['en'])
const TAKE = buildTake({
  durationMs: 60_000,
  segments: [
    buildSegment(),
    buildSegment({ ...EARBUDS, startMs: 42_000, gapMs: 300 }),
  ],
  events: [
    { type: 'interrupted', frame: 5 * 48000, reason: 'call' },
    { type: 'clip', frame: 45 * 48000 },
  ],
  notes:
    '00:05 interrupted by a call\n00:42 switched from Back mic to Earbuds\n00:50 owl',
})

function trimToSeconds(fromSeconds, toSeconds) {
  return getTrimmedTake(t, TAKE, {
    fromFrame: fromSeconds * 48000,
    toFrame: toSeconds * 48000,
  })
}

test('segments are cut to the selection and shifted', () => {
  expect(trimToSeconds(40, 50).segments).toMatchObject([
    { inputName: 'Back mic', startMs: 0, endMs: 2000 },
    {
      inputName: 'Earbuds',
      startMs: 2000,
      startFrame: 96000,
      endMs: 10_000,
      gapMs: 300,
    },
  ])
})

test('a segment outside the selection is dropped', () => {
  expect(trimToSeconds(42, 50)).toMatchObject({
    initialInputId: EARBUDS.inputId,
    segments: [{ startMs: 0, gapMs: 0 }],
  })
})

test('only the events inside the selection are kept, shifted', () => {
  expect(trimToSeconds(40, 50).events).toEqual([
    { type: 'clip', frame: 5 * 48000 },
  ])
})

test('the lines that the app wrote are retimed and the others are unchanged', () => {
  expect(trimToSeconds(40, 50).notes).toBe(
    '00:02 switched from Back mic to Earbuds\n00:50 owl'
  )
})

test('the date is that of the first kept frame', () => {
  expect(
    Date.parse(trimToSeconds(40, 50).createdAt) - Date.parse(TAKE.createdAt)
  ).toBe(40_000)
})
