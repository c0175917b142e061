import { onTestFinished } from 'vitest'
import { createNativeModules } from '../../dev/common/createNativeModules'
import { createSimulatedServices } from '../../dev/common/createSimulatedServices'
import type { World } from '../../dev/common/world'
import type { SimulatedPhone } from '../../dev/phone/SimulatedPhone'
import { createNativeClient } from '../../modules/audio-engine/src/createNativeClient'
import { createTemporaryPhone } from './createTemporaryPhone'

/**
 * The services of a new JavaScript runtime in the running app. Call it again after
 * `phone.forceClose()`: the calls of a killed app's services never settle.
 */
export function connectServices(phone: SimulatedPhone) {
  const { connection } = phone
  const nativeClient = createNativeClient(createNativeModules(connection))
  return createSimulatedServices(connection, nativeClient, ['en-GB'])
}

/**
 * Starts a simulated phone that lasts until the current test ends. `services` holds every service
 * except the player and sharing, on the real core and real files. `phone` controls the world.
 */
export function startSimulatedPhone(initialWorld: Partial<World> = {}) {
  const { phone, removePhone } = createTemporaryPhone(initialWorld)
  onTestFinished(removePhone)
  const { directories } = phone.sandbox
  return { phone, directories, services: connectServices(phone) }
}
