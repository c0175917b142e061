import { expect, test, vi } from 'vitest'
import { createStreetLookup } from './createStreetLookup'

// Unless overridden, the library never calls back, as on a phone in these cases.
function createLookup(permission, overrides = {}) {
  const geolocation = {
    setRNConfiguration: vi.fn(),
    requestAuthorization: vi.fn(),
    getCurrentPosition: vi.fn(),
    ...overrides,
  }
  const geocoder = { getLocationPermission: async () => permission }
  return { geolocation, lookup: createStreetLookup({ geolocation, geocoder }) }
}

test('the library is configured never to prompt by itself', () => {
  const { geolocation } = createLookup('undetermined')
  expect(
    geolocation.setRNConfiguration.mock.calls[0][0].skipPermissionRequests
  ).toBe(true)
})

test.each(['granted', 'denied'])(
  'a permission already %s resolves without a callback',
  async (status) => {
    expect(await createLookup(status).lookup.requestPermission()).toBe(status)
  }
)

test('a refused prompt resolves as denied', async () => {
  const { lookup } = createLookup('undetermined', {
    requestAuthorization: (_onSuccess, onError) => onError({ code: 1 }),
  })
  expect(await lookup.requestPermission()).toBe('denied')
})

test('a position request without the permission rejects without a callback', async () => {
  await expect(
    createLookup('denied').lookup.getLastPosition(1000)
  ).rejects.toThrow('denied')
})

test('a position request overrides the default age and timeout', async () => {
  const { geolocation, lookup } = createLookup('granted')
  void lookup.getLastPosition(600_000)
  await expect
    .poll(() => geolocation.getCurrentPosition.mock.calls[0]?.[2])
    .toEqual({ maximumAge: 600_000, timeout: 5000 })
})

test('a position keeps its accuracy and time', async () => {
  const { lookup } = createLookup('granted', {
    getCurrentPosition: (onSuccess) =>
      onSuccess({
        coords: { latitude: 51.5, longitude: -0.1, accuracy: 12 },
        timestamp: 42,
      }),
  })
  expect(await lookup.getLastPosition(1000)).toEqual({
    latitude: 51.5,
    longitude: -0.1,
    accuracyMeters: 12,
    timestampMs: 42,
  })
})
