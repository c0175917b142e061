type Coordinates = { latitude: number; longitude: number }

type Position = Coordinates & {
  accuracyMeters: number
  timestampMs: number
}

/** The lookups may reject or never settle, so the caller applies its own timeout. */
export interface StreetLookup {
  /** The only call that prompts the user. */
  requestPermission(): Promise<'granted' | 'denied'>
  getLastPosition(maxAgeMs: number): Promise<Position>
  /** Null when the platform geocoder knows no street there. */
  findStreetName(coordinates: Coordinates): Promise<string | null>
}
