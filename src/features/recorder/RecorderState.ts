import type { EngineEvent } from '@/types/engineEvent'
import type { ActiveTake } from './activeTake'
import type { TakePhase } from './takePhase'

/** A command that does not apply to the current phase does nothing, so double taps are safe. */
export type RecorderState = {
  phase: TakePhase
  /** Null while idle or starting. */
  take: ActiveTake | null
  /** Set in the "saveFailed" phase. */
  saveErrorMessage: string | null
  lastSavedTakeId: string | null
  /** The takes recovered at this launch. */
  recoveredTakeIds: string[]
  /** True from launch until every killed take has been tried. */
  isRecovering: boolean
  freeBytes: number | null

  /** Reattaches to a running take once the stores have loaded. Commands wait for it. */
  restoreRecorder(storesLoaded: Promise<unknown>): Promise<void>
  /** Completes the takes that a kill left unfinished or without their final tags. */
  recoverTakes(): Promise<void>
  /** Prompts for the microphone and for notifications. A take starts only after both. */
  requestPermissions(): Promise<void>
  startTake(): Promise<void>
  pauseTake(): Promise<void>
  resumeTake(): Promise<void>
  /** Also retries a failed save. */
  stopTake(): Promise<void>
  /** Leaves a take whose save failed to the next launch's recovery. */
  postponeSave(): void
  /** Catches up with the engine, which sends no progress in the background. */
  refreshTake(): Promise<void>
  /** Reads the peaks of the audio that was recorded while no progress was sent. */
  refreshPeaks(): Promise<void>
  refreshFreeSpace(): Promise<void>
  handleEngineEvent(event: EngineEvent): void
}
