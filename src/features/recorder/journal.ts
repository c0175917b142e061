import type { TFunction } from 'i18next'
import type { InputRoute } from '@/types/inputRoute'
import type { InputSegment, Take } from '@/types/take'
import { journalEntrySchema, type JournalEntry } from '@/types/takeEvent'
import { convertFramesToMs } from '@/utils/frameTime'
import { getSourceChannels } from '../inputs/fitFormatToRoute'
import {
  createInputId,
  identifyInput,
  isIdOfPort,
} from '../inputs/inputIdentity'
import { judgeProcessing } from '../inputs/judgeProcessing'

/** What was decided at Record, which the journal does not hold. */
export type TakeSetup = Pick<
  Take,
  | 'id'
  | 'sampleRateHz'
  | 'measurementMode'
  | 'hasMicConflict'
  | 'initialInputId'
>

export type JournalSummary = Pick<Take, 'segments' | 'events' | 'statistics'>

/** Skips a line that does not parse, such as the last one of a killed take. */
export function parseJournal(text: string): JournalEntry[] {
  return text.split('\n').flatMap((line) => {
    try {
      return [journalEntrySchema.parse(JSON.parse(line))]
    } catch {
      return []
    }
  })
}

function createSegments(
  t: TFunction,
  setup: TakeSetup,
  journal: JournalEntry[],
  finalFrameCount: number | null
): InputSegment[] {
  const entries = journal.filter((entry) => entry.type === 'segment')
  const convertToMs = (frame: number) =>
    convertFramesToMs(frame, setup.sampleRateHz)

  // Only the list at Record could tell two identical devices apart.
  function getInputId(route: InputRoute): string {
    const isInitialPort =
      route.portId === entries[0]?.route.portId &&
      isIdOfPort(setup.initialInputId, route)
    return isInitialPort ? setup.initialInputId : createInputId(route)
  }

  return entries.map(({ route, frame, gapMs }, index) => {
    const input = identifyInput(t, getInputId(route))
    const endFrame = entries[index + 1]?.frame ?? finalFrameCount
    return {
      id: `${setup.id}:${index}`,
      recordingId: setup.id,
      inputId: input.id,
      inputName: input.name,
      inputType: input.type,
      startMs: convertToMs(frame),
      endMs: endFrame === null ? null : convertToMs(endFrame),
      startFrame: frame,
      sourceSampleRateHz: route.hardwareSampleRateHz ?? route.sampleRateHz,
      sourceChannels: getSourceChannels(route),
      gapMs,
      verdict: judgeProcessing(
        route,
        setup.measurementMode,
        setup.hasMicConflict
      ),
    }
  })
}

/**
 * The one reading of a journal, for a running, stopped or killed take. `finalFrameCount` is null
 * while the take runs; otherwise it closes the last segment and clamps any later entry.
 */
export function summarizeJournal(
  t: TFunction,
  setup: TakeSetup,
  entries: JournalEntry[],
  finalFrameCount: number | null
): JournalSummary {
  const journal = entries.map((entry) => ({
    ...entry,
    frame: Math.min(entry.frame, finalFrameCount ?? Infinity),
  }))
  return {
    segments: createSegments(t, setup, journal, finalFrameCount),
    events: journal.filter(
      (entry) => entry.type !== 'segment' && entry.type !== 'statistics'
    ),
    statistics:
      journal.filter((entry) => entry.type === 'statistics').at(-1)
        ?.statistics ?? null,
  }
}
