import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import { createRoute } from '../../../test/support/createRoute'
import { describeProcessing } from './describeProcessing'
import { parseJournal, summarizeJournal } from './journal'

const { t } = createI18n(['en'])
const SETUP = {
  id: 'take',
  sampleRateHz: 48000,
  measurementMode: true,
  hasMicConflict: false,
  initialInputId: 'bluetooth:Earbuds',
}
const EARBUDS_ROUTE = createRoute({
  portId: '9',
  portKind: 'bluetooth',
  portName: 'Earbuds',
})
const JOURNAL = [
  { type: 'segment', frame: 0, route: EARBUDS_ROUTE, gapMs: 0 },
  { type: 'segment', frame: 96000, route: createRoute(), gapMs: 300 },
  { type: 'clip', frame: 144000 },
]

test('a torn last line is ignored', () => {
  const text = JOURNAL.map((entry) => JSON.stringify(entry)).join('\n')
  expect(parseJournal(text.slice(0, -4))).toEqual(JOURNAL.slice(0, 2))
})

test('the last segment of a running take is open', () => {
  expect(summarizeJournal(t, SETUP, JOURNAL, null).segments).toMatchObject([
    { inputName: 'Earbuds', startMs: 0, endMs: 2000 },
    { inputName: 'Bottom mic', startMs: 2000, endMs: null, gapMs: 300 },
  ])
})

test('entries past the recovered length are clamped to it', () => {
  const { segments, events } = summarizeJournal(t, SETUP, JOURNAL, 48000)
  expect(segments[1]).toMatchObject({ startFrame: 48000, endMs: 1000 })
  expect(events).toEqual([{ type: 'clip', frame: 48000 }])
})

test('each segment has the verdict of its own route', () => {
  const { segments } = summarizeJournal(t, SETUP, JOURNAL, null)
  expect(segments.map(({ verdict }) => verdict)).toEqual([
    { status: 'mayApply', reason: 'bluetooth' },
    { status: 'confirmed' },
  ])
})

test('a take on the second of two identical mics is labelled with that one', () => {
  const setup = { ...SETUP, initialInputId: 'bluetooth#2:Earbuds' }
  const { segments } = summarizeJournal(t, setup, JOURNAL, null)
  expect(segments[0].inputName).toBe('Earbuds 2')
})

test('a confirmed route still reports the span that was not confirmed', () => {
  const { segments } = summarizeJournal(t, SETUP, JOURNAL, null)
  expect(describeProcessing(t, { status: 'confirmed' }, segments).text).toBe(
    'Processing may apply, 00:00–00:02'
  )
})
