import { createStore } from 'zustand/vanilla'
import { createMeter, type Meter } from '@/components/meter/createMeter'
import type { PortIdentity } from '@/types/inputRoute'

export type RowStatus =
  | { state: 'live' }
  | { state: 'held'; heldAtMs: number }
  | { state: 'failed' }
  /** The system routed the stream to another mic. */
  | { state: 'ignored'; routedPort: PortIdentity }

export type ComparisonScope = 'all' | 'selected'

type ComparisonResults = {
  /** By input id. An input that has not been tried has no entry. */
  statuses: Record<string, RowStatus>
  loudestInputId: string | null
  /** The phone opened two streams, but they were not two mics. */
  hasSharedStreams: boolean
  /** A mic is routed only with the system's processing, so all are compared with it. */
  needsProcessing: boolean
}

export type ComparisonState = ComparisonResults & {
  /** Applies where the phone captures one mic at a time. Null until the user chooses. */
  scope: ComparisonScope | null
  setScope(scope: ComparisonScope): void
  getMeter(inputId: string): Meter
  setStatus(inputId: string, status: RowStatus): void
  holdLiveRows(): void
  /** Holds the readings of these inputs, and forgets every other row. */
  retainHeldRows(inputIds: string[]): void
  resetComparison(): void
}

const NO_RESULTS: ComparisonResults = {
  statuses: {},
  loudestInputId: null,
  hasSharedStreams: false,
  needsProcessing: false,
}

/** What the Mic Picker shows for each input. compareInputs fills it. */
export function createComparisonStore() {
  const meters = new Map<string, Meter>()

  function getMeter(inputId: string): Meter {
    const meter = meters.get(inputId) ?? createMeter()
    meters.set(inputId, meter)
    return meter
  }

  return createStore<ComparisonState>()((set, get) => ({
    ...NO_RESULTS,
    scope: null,
    setScope: (scope) => set({ scope }),
    getMeter,

    setStatus(inputId, status) {
      const meter = getMeter(inputId).getState()
      if (status.state === 'held') meter.holdReading()
      else if (status.state !== 'live') meter.clearReading()
      set({ statuses: { ...get().statuses, [inputId]: status } })
    },

    holdLiveRows() {
      for (const [inputId, { state }] of Object.entries(get().statuses)) {
        if (state === 'live') {
          get().setStatus(inputId, { state: 'held', heldAtMs: Date.now() })
        }
      }
    },

    retainHeldRows(inputIds) {
      get().holdLiveRows()
      const statuses = { ...get().statuses }
      for (const [inputId, { state }] of Object.entries(statuses)) {
        if (state === 'held' && inputIds.includes(inputId)) continue
        getMeter(inputId).getState().clearReading()
        delete statuses[inputId]
      }
      set({ statuses, loudestInputId: null })
    },

    resetComparison() {
      get().retainHeldRows([])
      set(NO_RESULTS)
    },
  }))
}

export type ComparisonStore = ReturnType<typeof createComparisonStore>
