import { createStore } from 'zustand/vanilla'
import { createMeter, type Meter } from '@/components/meter/createMeter'
import { hasErrorCode } from '@/services/EngineError'
import type { AudioFormat } from '@/types/audioFormat'
import type { InputRoute } from '@/types/inputRoute'
import { describeError } from '../describeError'
import type { FeatureDependencies } from '../FeatureDependencies'
import type { StreamEvent, StreamSession } from './createStreamOwner'
import { findSoundChannel, type ChannelSide } from './findSoundChannel'
import { fitFormatToRoute } from './fitFormatToRoute'
import {
  negotiateInput,
  type InputChoice,
  type NegotiatedStream,
} from './negotiateInput'

/** An open stream with its latest confirmed route, and the format that a take would get. */
export type TakeInput = NegotiatedStream & {
  choice: InputChoice
  format: AudioFormat
}

type TakeInputFacts = {
  /** Null while the input is closed or opening. */
  input: TakeInput | null
  /** Why the input did not open. */
  errorMessage: string | null
  /** The stream has lost its route, and the engine is trying to reopen it. */
  isRouteLost: boolean
  soundChannel: ChannelSide | null
}

export type TakeInputState = TakeInputFacts & {
  meter: Meter
  /** Starts from the default in Settings, and lasts until the app closes. */
  measurementMode: boolean
  setMeasurementMode(isOn: boolean): void
  openInput(session: StreamSession, choice: InputChoice): Promise<void>
  /** Follows the route and the levels of a stream that is already open. */
  attachInput(session: StreamSession, input: TakeInput): void
  clearInput(): void
}

const CLOSED: TakeInputFacts = {
  input: null,
  errorMessage: null,
  isRouteLost: false,
  soundChannel: null,
}

/** The input that the Record screen meters and a take records. */
export function createTakeInputStore({ services, t }: FeatureDependencies) {
  const meter = createMeter()

  function planFormat(choice: InputChoice, route: InputRoute) {
    return services.audioEngine.resolveFormat(
      fitFormatToRoute(choice.format, route)
    )
  }

  return createStore<TakeInputState>()((set, get) => {
    async function applyRoute(input: TakeInput, route: InputRoute | null) {
      if (route?.portId !== input.route.portId) {
        meter.getState().clearReading()
        set({ soundChannel: null })
      }
      if (!route) return set({ isRouteLost: true })
      const routedInput = { ...input, route }
      set({ input: routedInput, isRouteLost: false })
      const format = await planFormat(input.choice, route)
      if (get().input === routedInput)
        set({ input: { ...routedInput, format } })
    }

    function handleStreamEvent(event: StreamEvent): void {
      const { input, soundChannel: previousSide } = get()
      if (!input) return
      if (event.type === 'routeChanged') {
        void applyRoute(input, event.route)
      } else if (event.portId === input.route.portId) {
        meter.getState().addLevels(event.channels)
        const side = findSoundChannel(meter.getState().channels, previousSide)
        if (side !== previousSide) set({ soundChannel: side })
      }
    }

    return {
      ...CLOSED,
      meter,
      measurementMode: false,
      setMeasurementMode: (measurementMode) => set({ measurementMode }),

      async openInput(session, choice) {
        try {
          const stream = await negotiateInput(session, choice)
          const format = await session.waitFor(planFormat(choice, stream.route))
          get().attachInput(session, { ...stream, choice, format })
        } catch (error) {
          if (!hasErrorCode(error, 'cancelled')) {
            set({ errorMessage: describeError(t, error) })
          }
          throw error
        }
      },

      attachInput(session, input) {
        session.throwIfEnded()
        set({ ...CLOSED, input })
        session.setStreamListener(input.streamId, handleStreamEvent)
      },

      clearInput() {
        meter.getState().clearReading()
        set(CLOSED)
      },
    }
  })
}
