export const METER_FLOOR_DB = -90
export const METER_HIGH_DB = -12
export const METER_DANGER_DB = -3

// The quietest 30 dB share a short stretch, which leaves room for the levels that are recorded.
const KNEE_DB = -60
const KNEE_POSITION = 0.12

/** Digital silence is -Infinity. */
export function convertAmplitudeToDb(amplitude: number): number {
  return 20 * Math.log10(amplitude)
}

/** From 0 at the floor to 1 at full scale. */
export function getMeterPosition(levelDb: number): number {
  const clampedDb = Math.min(0, Math.max(METER_FLOOR_DB, levelDb))
  if (clampedDb < KNEE_DB) {
    const fraction = (clampedDb - METER_FLOOR_DB) / (KNEE_DB - METER_FLOOR_DB)
    return fraction * KNEE_POSITION
  }
  return 1 - (clampedDb / KNEE_DB) * (1 - KNEE_POSITION)
}
