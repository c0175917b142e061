import type { Stores } from './createStores'
import { startStores, type RunningStores } from './startStores'

let runningStores: RunningStores | undefined

/**
 * Starts the stores of one mount of the app, and returns the cleanup for its unmount. Swiping the
 * app away on Android unmounts it while JavaScript and the take continue, so the recorder is
 * watched until the next mount.
 */
export function mountStores(stores: Stores): () => void {
  runningStores?.stopStores()
  runningStores = startStores(stores)
  return runningStores.detachStores
}
