import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import {
  buildSegment,
  buildTake,
  EARBUDS,
} from '../../../test/support/buildTake'
import { appendNoteLines, createNoteLines } from './noteLines'

const { t } = createI18n(['en'])

test('switches, interruptions and gaps are noted in time order', () => {
  const take = buildTake({
    segments: [buildSegment(), buildSegment({ ...EARBUDS, startMs: 42_000 })],
    events: [
      { type: 'interrupted', frame: 48000, reason: 'call' },
      { type: 'gap', frame: 48000 * 3600, cause: 'overrun', durationMs: 250 },
    ],
  })
  expect(createNoteLines(t, take)).toEqual([
    '00:01 interrupted by a call',
    '00:42 switched from Back mic to Earbuds',
    '1:00:00 gap of 0.25 s: storage was too slow',
  ])
})

test('clips and what the user did are not noted', () => {
  const events = [
    { type: 'clip', frame: 1 },
    { type: 'paused', frame: 2 },
    { type: 'resumed', frame: 2, pauseDurationMs: 5 },
    { type: 'stopped', frame: 3, reason: 'user' },
  ]
  expect(createNoteLines(t, buildTake({ events }))).toEqual([])
})

test('lines that do not fit are left out and the text before them is kept', () => {
  const notes = 'x'.repeat(1990)
  expect(appendNoteLines(notes, ['first', 'second'])).toBe(`${notes}\nfirst`)
})
