import type { Stores } from './createStores'

export type RunningStores = {
  /** Resolves when the launch sequence has finished. */
  launch: Promise<void>
  /** Removes every listener. A running take continues in the engine. */
  stopStores(): void
}

export function startStores(stores: Stores): RunningStores {
  const listenerRemovers: (() => void)[] = []

  async function runLaunchSequence(): Promise<void> {
    await stores.settings.getState().loadSettings()
    stores.services.device.hideLaunchScreen()
  }

  return {
    launch: runLaunchSequence(),
    stopStores: () =>
      listenerRemovers.forEach((removeListener) => removeListener()),
  }
}
