import type Geolocation from '@react-native-community/geolocation'
import type { GeolocationResponse } from '@react-native-community/geolocation'
import type { StreetLookup } from '@/services/StreetLookup'
import type { Spec as Geocoder } from '../../modules/street-lookup/src/NativeGeocoder'

// Ends the native location request, which otherwise runs for ten minutes.
const POSITION_TIMEOUT_MS = 5000

type StreetLookupDependencies = {
  geolocation: Pick<
    typeof Geolocation,
    'setRNConfiguration' | 'requestAuthorization' | 'getCurrentPosition'
  >
  geocoder: Geocoder
}

export function createStreetLookup({
  geolocation,
  geocoder,
}: StreetLookupDependencies): StreetLookup {
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  })

  return {
    async requestPermission() {
      // On iOS requestAuthorization calls back only when the status changes.
      const status = await geocoder.getLocationPermission()
      if (status === 'granted' || status === 'denied') return status
      return new Promise((resolve) => {
        geolocation.requestAuthorization(
          () => resolve('granted'),
          () => resolve('denied')
        )
      })
    },

    async getLastPosition(maxAgeMs) {
      // On Android getCurrentPosition calls neither callback without the permission.
      const status = await geocoder.getLocationPermission()
      if (status !== 'granted')
        throw new Error(`location permission is "${status}"`)

      const { coords, timestamp } = await new Promise<GeolocationResponse>(
        (resolve, reject) => {
          geolocation.getCurrentPosition(
            resolve,
            (error) => reject(new Error(error.message)),
            {
              maximumAge: maxAgeMs,
              timeout: POSITION_TIMEOUT_MS,
            }
          )
        }
      )
      return {
        latitude: coords.latitude,
        longitude: coords.longitude,
        accuracyMeters: coords.accuracy,
        timestampMs: timestamp,
      }
    },

    findStreetName: ({ latitude, longitude }) =>
      geocoder.findStreetName(latitude, longitude),
  }
}
