import type {
  AudioEngine,
  InputRequest,
  OpenStream,
} from '@/services/AudioEngine'
import { EngineError } from '@/services/EngineError'
import type { EngineEvent } from '@/types/engineEvent'
import { createSerialQueue } from '@/utils/createSerialQueue'

export type StreamEvent = Extract<
  EngineEvent,
  { type: 'levels' | 'routeChanged' }
>

/** One use of the inputs. Once it has ended, its promises reject with "cancelled". */
export type StreamSession = {
  openStream(request: InputRequest): Promise<OpenStream>
  closeStream(streamId: number): Promise<void>
  /** First repeats a route change that arrived since the stream opened. */
  setStreamListener(
    streamId: number,
    listener: (event: StreamEvent) => void
  ): void
  /** Settles as `promise` does, unless the session has ended by then. */
  waitFor<Result>(promise: Promise<Result>): Promise<Result>
  throwIfEnded(): void
}

/**
 * The only caller of openInput and closeInput. One session exists at a time, and one queue orders
 * every call, so a session's streams are closed before the next session opens any.
 */
export function createStreamOwner(audioEngine: AudioEngine) {
  const enqueueCall = createSerialQueue()
  const listeners = new Map<number, (event: StreamEvent) => void>()
  const routeChanges = new Map<number, StreamEvent>()
  let currentSession: StreamSession | null = null

  /** Closes every stream except the active take's. */
  function endSession(): void {
    if (!currentSession) return
    currentSession = null
    listeners.clear()
    routeChanges.clear()
    void enqueueCall(() => audioEngine.closeAllInputs())
  }

  function startSession(): StreamSession {
    endSession()

    function throwIfEnded(): void {
      if (currentSession !== session) {
        throw new EngineError('cancelled', 'the stream session has ended')
      }
    }

    function callEngine<Result>(call: () => Promise<Result>): Promise<Result> {
      return session.waitFor(
        enqueueCall(async () => {
          throwIfEnded()
          return call()
        })
      )
    }

    const session: StreamSession = {
      openStream: (request) => callEngine(() => audioEngine.openInput(request)),
      closeStream(streamId) {
        listeners.delete(streamId)
        routeChanges.delete(streamId)
        return callEngine(() => audioEngine.closeInput(streamId))
      },
      setStreamListener(streamId, listener) {
        throwIfEnded()
        listeners.set(streamId, listener)
        const routeChange = routeChanges.get(streamId)
        if (routeChange) listener(routeChange)
      },
      waitFor: (promise) => promise.finally(throwIfEnded),
      throwIfEnded,
    }
    currentSession = session
    return session
  }

  function handleStreamEvent(event: StreamEvent): void {
    if (event.type === 'routeChanged') routeChanges.set(event.streamId, event)
    listeners.get(event.streamId)?.(event)
  }

  return { startSession, endSession, handleStreamEvent }
}
