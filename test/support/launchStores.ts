import { onTestFinished } from 'vitest'
import { createStores, type Stores } from '@/features/createStores'
import { startStores } from '@/features/startStores'
import type { SimulatedServices } from '../../dev/common/createSimulatedServices'
import { ScriptedAudioPlayer } from './scripted/ScriptedAudioPlayer'
import { ScriptedFileSharing } from './scripted/ScriptedFileSharing'

/**
 * Runs the app's launch sequence on scripted services or on those of a simulated phone, which get
 * a scripted player and sharing. The stores stop when the current test ends.
 */
export async function launchStores(
  services: SimulatedServices
): Promise<Stores & { stopStores(): void }> {
  const stores = createStores({
    audioPlayer: new ScriptedAudioPlayer(),
    fileSharing: new ScriptedFileSharing(),
    ...services,
  })
  const { launch, stopStores } = startStores(stores)
  onTestFinished(stopStores)
  await launch
  return { ...stores, stopStores }
}
