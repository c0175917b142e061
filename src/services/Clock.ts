export interface Clock {
  /** The phone's date, which the user can change. Not for measuring durations. */
  getCurrentDate(): Date
  /** Keeps firing with the screen locked, but may drift. Returns the function that stops it. */
  startBackgroundInterval(callback: () => void, intervalMs: number): () => void
}
