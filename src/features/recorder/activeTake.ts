import type { TFunction } from 'i18next'
import type { TakeSnapshot } from '@/types/engineEvent'
import type { Take } from '@/types/take'
import type { JournalEntry } from '@/types/takeEvent'
import { summarizeJournal, type TakeSetup } from './journal'
import { addLivePeak, createLivePeaks, type LivePeaks } from './livePeaks'

type Progress = Pick<
  TakeSnapshot,
  'frameCount' | 'fileSizeBytes' | 'statistics'
>

/** The engine's running take, as the screens show it. */
export type ActiveTake = TakeSetup &
  Progress &
  Pick<TakeSnapshot, 'format' | 'journal'> &
  Pick<Take, 'segments' | 'events'> & { peaks: LivePeaks }

/** A journal that is no longer than the known one is stale, and changes nothing. */
export function applyJournal(
  t: TFunction,
  take: ActiveTake,
  journal: JournalEntry[]
): ActiveTake {
  if (journal.length <= take.journal.length) return take
  const { segments, events } = summarizeJournal(t, take, journal, null)
  return { ...take, journal, segments, events }
}

export function applyProgress(
  take: ActiveTake,
  { frameCount, fileSizeBytes, statistics }: Progress,
  peak: number
): ActiveTake {
  if (frameCount < take.frameCount) return take
  const peaks = addLivePeak(take.peaks, frameCount, peak)
  return { ...take, frameCount, fileSizeBytes, statistics, peaks }
}

export function applySnapshot(
  t: TFunction,
  take: ActiveTake,
  snapshot: TakeSnapshot
): ActiveTake {
  return applyJournal(t, applyProgress(take, snapshot, 0), snapshot.journal)
}

export function createActiveTake(
  t: TFunction,
  {
    measurementMode,
    hasMicConflict,
    initialInputId,
  }: Omit<TakeSetup, 'id' | 'sampleRateHz'>,
  snapshot: TakeSnapshot
): ActiveTake {
  const { takeId, format, frameCount, fileSizeBytes, statistics } = snapshot
  const emptyTake = {
    id: takeId,
    sampleRateHz: format.sampleRateHz,
    measurementMode,
    hasMicConflict,
    initialInputId,
    format,
    frameCount,
    fileSizeBytes,
    statistics,
    journal: [],
    segments: [],
    events: [],
    peaks: createLivePeaks(format.sampleRateHz),
  }
  return applySnapshot(t, emptyTake, snapshot)
}
