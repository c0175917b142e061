import { onTestFinished } from 'vitest'
import type { World } from '../../dev/common/world'
import { connectServices } from './connectServices'
import { createTemporaryPhone } from './createTemporaryPhone'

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
