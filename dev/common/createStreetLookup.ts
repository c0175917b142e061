import type { StreetLookup } from '@/services/StreetLookup'
import { getPhoneDate, type World } from './world'

const STALE_POSITION_AGE_MS = 60 * 60 * 1000

export function createStreetLookup(getWorld: () => World): StreetLookup {
  return {
    requestPermission: async () => getWorld().locationPermission,

    async getLastPosition() {
      const world = getWorld()
      if (world.locationPermission === 'denied') {
        throw new Error('location permission is denied')
      }
      const ageMs = world.streetLookup === 'stale' ? STALE_POSITION_AGE_MS : 0
      return {
        latitude: 52.2,
        longitude: 0.12,
        accuracyMeters: 10,
        timestampMs: getPhoneDate(world).getTime() - ageMs,
      }
    },

    async findStreetName() {
      const { streetLookup, streetName } = getWorld()
      if (streetLookup === 'fails') throw new Error('geocoder is unavailable')
      if (streetLookup === 'hangs') return new Promise<never>(() => {})
      return streetLookup === 'noStreet' ? null : streetName
    },
  }
}
