import uuid from 'react-native-uuid'
import type { TakeSnapshot } from '@/types/engineEvent'
import type { InputRoute } from '@/types/inputRoute'
import { identifyRoute } from '../inputs/inputDevices'
import { planInputChoice } from '../inputs/inputPlans'
import { createFileTags } from '../takes/createFileTags'
import { createActiveTake, type ActiveTake } from './activeTake'
import { describeFormatChanges } from './describeFormatChanges'
import { summarizeJournal } from './journal'
import type { RecorderDependencies } from './RecorderDependencies'

/** Records the reserved input. The JSON comes first, so that recovery finds every audio file. */
export async function beginTake({
  services,
  t,
  toasts,
  settings,
  takes,
  inputs,
}: RecorderDependencies): Promise<ActiveTake> {
  const input = await inputs.reserveInput()
  const { route, format } = input
  const formatChanges = describeFormatChanges(t, input)
  const setup = {
    id: uuid.v4(),
    sampleRateHz: format.sampleRateHz,
    measurementMode: input.choice.measurementMode,
    hasMicConflict: input.conflict === 'mic',
    initialInputId: identifyRoute(t, inputs.list.getState().inputs, route).id,
  }
  const firstEntry = { type: 'segment', frame: 0, route, gapMs: 0 } as const
  const library = takes.getState()
  const take = await library.createRecordingTake({
    ...setup,
    format,
    segments: summarizeJournal(t, setup, [firstEntry], null).segments,
    notes: formatChanges.join('\n'),
  })

  try {
    const snapshot = await services.audioEngine.startTake({
      streamId: input.streamId,
      audioPath: library.getAudioPath(take),
      journalPath: library.getJournalPath(take.id),
      format,
      monoSourceChannel: settings.getState().settings.monoSourceChannel,
      tags: createFileTags(t, take),
    })
    for (const message of formatChanges) {
      toasts.getState().showToast({ message, icon: 'info', isSilent: true })
    }
    return createActiveTake(t, take, snapshot)
  } catch (error) {
    // If this fails too, the next launch discards the JSON that has no audio.
    await library.discardTake(take.id).catch(() => {})
    throw error
  }
}

function findLatestRoute({ journal }: TakeSnapshot): InputRoute | undefined {
  return journal.filter((entry) => entry.type === 'segment').at(-1)?.route
}

/** Follows a take that an earlier JavaScript runtime started. */
export function reattachTake(
  { t, settings, takes, inputs }: RecorderDependencies,
  snapshot: TakeSnapshot
): ActiveTake {
  // The take must stay stoppable even if its JSON is unreadable.
  const setup = takes
    .getState()
    .takes.find(({ id }) => id === snapshot.takeId) ?? {
    measurementMode: false,
    hasMicConflict: false,
    initialInputId: '',
  }
  const route = findLatestRoute(snapshot)
  // The settings are locked during a take, so they still hold its request.
  const choice = planInputChoice(
    inputs.list.getState().inputs,
    settings.getState().settings,
    setup.measurementMode
  )
  if (route && choice) {
    const { streamId, format } = snapshot
    const conflict = setup.hasMicConflict ? 'mic' : null
    inputs.adoptInput({
      streamId,
      route,
      firstRoute: route,
      conflict,
      choice,
      format,
    })
  }
  return createActiveTake(t, setup, snapshot)
}
