import type { Services } from '@/services/Services'
import { applyTimeout } from '@/utils/applyTimeout'

const LOOKUP_TIMEOUT_MS = 5000
const MAX_POSITION_AGE_MS = 10 * 60 * 1000
/** An approximate position, off by kilometres, would name the wrong street. */
const MAX_POSITION_ERROR_METERS = 200

async function geocodeLastPosition({
  streetLookup,
  clock,
}: Services): Promise<string | null> {
  const { latitude, longitude, accuracyMeters, timestampMs } =
    await streetLookup.getLastPosition(MAX_POSITION_AGE_MS)
  const ageMs = clock.getCurrentDate().getTime() - timestampMs
  if (ageMs > MAX_POSITION_AGE_MS || accuracyMeters > MAX_POSITION_ERROR_METERS)
    return null
  const streetName = await streetLookup.findStreetName({ latitude, longitude })
  return streetName?.trim() || null
}

/** Null without permission, without a recent and precise position, on failure and on timeout. */
export function findCurrentStreet(services: Services): Promise<string | null> {
  return applyTimeout(geocodeLastPosition(services), LOOKUP_TIMEOUT_MS).catch(
    () => null
  )
}
