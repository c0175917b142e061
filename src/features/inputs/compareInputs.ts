import type { AudioEngine, OpenStream } from '@/services/AudioEngine'
import { hasErrorCode } from '@/services/EngineError'
import type { InputRoute } from '@/types/inputRoute'
import { waitMs } from '@/utils/waitMs'
import type { ComparisonStore, RowStatus } from './createComparisonStore'
import { createLoudnessRanking } from './createLoudnessRanking'
import type { StreamSession } from './createStreamOwner'
import type { InputDevice } from './inputDevices'
import type { ComparisonPlan } from './inputPlans'
import { getStreamChannels } from './negotiateInput'

const COMPARISON_SAMPLE_RATE_HZ = 48000
/** Fills the 300 ms RMS window, and keeps a round of three 300 ms switches under 3 s. */
const VISIT_DURATION_MS = 550
const SIMULTANEOUS_ROUND_MS = 1000
/** Android's limit. It may feed both streams from one mic, whatever their routes say. */
const UNVERIFIED_STREAM_LIMIT = 2

function getRouteStatus(
  input: InputDevice,
  route: InputRoute | null
): RowStatus {
  if (!route) return { state: 'failed' }
  return route.portId === input.port.portId
    ? { state: 'live' }
    : { state: 'ignored', routedPort: route }
}

/** Meters the inputs, together if the phone can and otherwise in turn, until the session ends. */
export async function compareInputs(
  audioEngine: AudioEngine,
  session: StreamSession,
  store: ComparisonStore,
  { inputs, maxOpenStreams, stereoInputId, isUnprocessed }: ComparisonPlan
): Promise<never> {
  const { getMeter, setStatus, holdLiveRows, retainHeldRows } = store.getState()
  const ignoredInputs = new Set<InputDevice>()
  const ranking = createLoudnessRanking()

  /** Returns the stream only if it is on `input`, and otherwise leaves nothing open. */
  async function tryOpenInput(
    input: InputDevice,
    unprocessed = isUnprocessed
  ): Promise<{ stream?: OpenStream; status: RowStatus }> {
    try {
      const stream = await session.openStream({
        portId: input.port.portId,
        sampleRateHz: COMPARISON_SAMPLE_RATE_HZ,
        channels: getStreamChannels(input, input.id === stereoInputId),
        unprocessed,
      })
      const status = getRouteStatus(input, stream.route)
      if (status.state === 'live') return { stream, status }
      await session.closeStream(stream.streamId)
      return { status }
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) throw error
      return { status: { state: 'failed' } }
    }
  }

  /** Prefers no automatic gain, which would equalize the levels. A failure sets the row status. */
  async function openInput(
    input: InputDevice
  ): Promise<OpenStream | undefined> {
    let attempt = await tryOpenInput(input)
    if (attempt.status.state === 'ignored' && isUnprocessed) {
      attempt = await tryOpenInput(input, false)
      if (attempt.stream) {
        // This restarts the session, so that every mic is metered in the same mode.
        retainHeldRows([])
        store.setState({ needsProcessing: true })
      }
    }
    if (attempt.status.state === 'ignored') ignoredInputs.add(input)
    if (!attempt.stream) setStatus(input.id, attempt.status)
    return attempt.stream
  }

  function startMetering(input: InputDevice, { streamId }: OpenStream): void {
    session.throwIfEnded()
    setStatus(input.id, { state: 'live' })
    session.setStreamListener(streamId, (event) => {
      if (event.type === 'routeChanged') {
        setStatus(input.id, getRouteStatus(input, event.route))
      } else if (event.portId === input.port.portId) {
        getMeter(input.id).getState().addLevels(event.channels)
        ranking.addLevels(input.id, event.channels)
      }
    })
  }

  /** Meters the pair only if both its routes and its samples differ. */
  async function startVerifiedPair(first: InputDevice, second: InputDevice) {
    const firstStream = (await tryOpenInput(first)).stream
    const secondStream = firstStream && (await tryOpenInput(second)).stream
    if (firstStream && secondStream) {
      const comparison = await session.waitFor(
        audioEngine
          .compareStreams(firstStream.streamId, secondStream.streamId)
          .catch(() => 'inconclusive')
      )
      if (comparison === 'distinct') {
        startMetering(first, firstStream)
        startMetering(second, secondStream)
        // Where both streams share one hardware input, opening the second reroutes the first.
        const { statuses } = store.getState()
        if ([first, second].every(({ id }) => statuses[id]?.state === 'live'))
          return
      }
    }
    // This restarts the session, which then visits the inputs in turn.
    store.setState({ hasSharedStreams: true })
  }

  function finishRound(): void {
    store.setState({ loudestInputId: ranking.finishRound() })
  }

  /** An input that fails to open is tried again in each round. */
  async function meterTogether(closedInputs: Set<InputDevice>): Promise<never> {
    while (true) {
      for (const input of closedInputs) {
        const stream = await openInput(input)
        if (stream) startMetering(input, stream)
        if (stream || ignoredInputs.has(input)) closedInputs.delete(input)
      }
      await session.waitFor(waitMs(SIMULTANEOUS_ROUND_MS))
      finishRound()
    }
  }

  async function visitInput(input: InputDevice): Promise<boolean> {
    const stream = await openInput(input)
    if (!stream) return false
    startMetering(input, stream)
    await session.waitFor(waitMs(VISIT_DURATION_MS))
    holdLiveRows()
    await session.closeStream(stream.streamId)
    return true
  }

  async function meterInTurn(): Promise<never> {
    while (true) {
      const candidates = inputs.filter((input) => !ignoredInputs.has(input))
      if (candidates.length <= 1) return meterTogether(new Set(candidates))
      let visitCount = 0
      for (const input of candidates) {
        if (await visitInput(input)) visitCount++
      }
      if (visitCount === 0) await session.waitFor(waitMs(SIMULTANEOUS_ROUND_MS))
      finishRound()
    }
  }

  if (inputs.length > maxOpenStreams) return meterInTurn()
  const [first, second] = inputs
  if (first && second && maxOpenStreams === UNVERIFIED_STREAM_LIMIT) {
    await startVerifiedPair(first, second)
    return meterTogether(new Set())
  }
  return meterTogether(new Set(inputs))
}
