import { createNativeModules } from '../../dev/common/createNativeModules'
import { createSimulatedServices } from '../../dev/common/createSimulatedServices'
import type { SimulatedPhone } from '../../dev/phone/SimulatedPhone'
import { createNativeClient } from '../../modules/audio-engine/src/createNativeClient'

/**
 * The services of a new JavaScript runtime in the running app. Call it again after
 * `phone.forceClose()`: the calls of a killed app's services never settle.
 */
export function connectServices(phone: SimulatedPhone) {
  const { connection } = phone
  const nativeClient = createNativeClient(createNativeModules(connection))
  return createSimulatedServices(connection, nativeClient, ['en-GB'])
}
