import type { Services } from '@/services/Services'
import type { Stores } from './createStores'
import { startStores, type RunningStores } from './startStores'

/** The services outlive each mount, so they identify the app that the stores belong to. */
const runningStoresByServices = new WeakMap<Services, RunningStores>()

/**
 * Starts the stores of one mount of the app, and returns the cleanup for its unmount. Swiping the
 * app away on Android unmounts it while JavaScript and the take continue, so the recorder is
 * watched until the next mount.
 */
export function mountStores(stores: Stores): () => void {
  runningStoresByServices.get(stores.services)?.stopStores()
  const runningStores = startStores(stores)
  runningStoresByServices.set(stores.services, runningStores)
  return runningStores.detachStores
}
