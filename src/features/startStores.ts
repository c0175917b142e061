import type { Stores } from './createStores'

export type RunningStores = {
  /** Resolves when the launch sequence has finished. */
  launch: Promise<void>
  /** Removes every listener. A running take continues in the engine. */
  stopStores(): void
}

export function startStores(stores: Stores): RunningStores {
  const listenerRemovers: (() => void)[] = [
    stores.services.device.addForegroundListener((isInForeground) => {
      if (isInForeground) void stores.takes.getState().refreshTakes()
    }),
  ]

  async function runLaunchSequence(): Promise<void> {
    await Promise.all([
      stores.settings.getState().loadSettings(),
      stores.takes.getState().loadTakes(),
    ])
    stores.services.device.hideLaunchScreen()
    await stores.takes.getState().reconcileTakes()
  }

  return {
    launch: runLaunchSequence(),
    stopStores: () =>
      listenerRemovers.forEach((removeListener) => removeListener()),
  }
}
