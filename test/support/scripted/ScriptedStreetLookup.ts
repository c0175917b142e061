import type { Clock } from '@/services/Clock'
import type { StreetLookup } from '@/services/StreetLookup'

/** Returns a fixed street, or throws without permission. */
export class ScriptedStreetLookup implements StreetLookup {
  permission: 'granted' | 'denied' = 'granted'
  /** A promise makes the lookup slow. */
  streetName: string | null | Promise<string | null> = 'Mill Lane'
  positionAgeMs = 0
  accuracyMeters = 10

  constructor(private readonly clock: Clock) {}

  requestPermission = async () => this.permission
  findStreetName = async () => this.streetName

  async getLastPosition() {
    if (this.permission === 'denied')
      throw new Error('location permission is denied')
    const timestampMs =
      this.clock.getCurrentDate().getTime() - this.positionAgeMs
    return {
      latitude: 52.2,
      longitude: 0.12,
      accuracyMeters: this.accuracyMeters,
      timestampMs,
    }
  }
}
