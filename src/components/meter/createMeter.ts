import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ChannelLevel } from '@/types/engineEvent'
import {
  advanceReading,
  LEVEL_INTERVAL_MS,
  SILENT_READING,
  type ChannelReading,
} from './meterBallistics'

const FIGURE_INTERVAL_MS = 250
/** A live reading is removed after this long without levels, so a dead input shows none. */
const STALE_TIMEOUT_MS = 1000

type MeterState = {
  /** Changes 20 times a second. Bars subscribe to it outside React. Empty until measured. */
  channels: ChannelReading[]
  /** A copy of `channels` that changes slowly enough to be read. */
  figures: ChannelReading[]
  addLevels(levels: ChannelLevel[]): void
  /** Keeps the reading. The next levels start afresh, apart from the maximum. */
  holdReading(): void
  clearReading(): void
}

export type Meter = StoreApi<MeterState>

export function createMeter(): Meter {
  let previousReadings: ChannelReading[] = []
  let measuredMs = 0
  let staleTimer: ReturnType<typeof setTimeout> | null = null

  function cancelStaleTimer(): void {
    if (staleTimer !== null) clearTimeout(staleTimer)
  }

  function restartBallistics(): void {
    cancelStaleTimer()
    measuredMs = 0
    previousReadings = previousReadings.map(({ maxDb }) => ({
      ...SILENT_READING,
      maxDb,
    }))
  }

  return createStore<MeterState>()((set, get) => {
    function removeReading(): void {
      restartBallistics()
      set({ channels: [], figures: [] })
    }

    return {
      channels: [],
      figures: [],

      addLevels(levels) {
        const channels = levels.map((level, index) =>
          advanceReading(previousReadings[index] ?? SILENT_READING, level)
        )
        const areFiguresDue = measuredMs % FIGURE_INTERVAL_MS === 0
        previousReadings = channels
        measuredMs += LEVEL_INTERVAL_MS
        if (areFiguresDue) {
          cancelStaleTimer()
          staleTimer = setTimeout(removeReading, STALE_TIMEOUT_MS)
        }
        set(areFiguresDue ? { channels, figures: channels } : { channels })
      },

      holdReading() {
        restartBallistics()
        set({ figures: get().channels })
      },

      clearReading() {
        previousReadings = []
        removeReading()
      },
    }
  })
}
