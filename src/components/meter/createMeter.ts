import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ChannelLevel } from '@/types/engineEvent'
import {
  advanceReading,
  LEVEL_INTERVAL_MS,
  SILENT_READING,
  type ChannelReading,
} from './meterBallistics'

const FIGURE_INTERVAL_MS = 250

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
  let measuredMs = 0

  function getPreviousReading(channel = SILENT_READING): ChannelReading {
    return measuredMs === 0
      ? { ...SILENT_READING, maxDb: channel.maxDb }
      : channel
  }

  return createStore<MeterState>()((set, get) => ({
    channels: [],
    figures: [],

    addLevels(levels) {
      const channels = levels.map((level, index) =>
        advanceReading(getPreviousReading(get().channels[index]), level)
      )
      const areFiguresDue = measuredMs % FIGURE_INTERVAL_MS === 0
      measuredMs += LEVEL_INTERVAL_MS
      set(areFiguresDue ? { channels, figures: channels } : { channels })
    },

    holdReading() {
      measuredMs = 0
      set({ figures: get().channels })
    },

    clearReading() {
      measuredMs = 0
      set({ channels: [], figures: [] })
    },
  }))
}
