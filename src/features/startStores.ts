import type { Stores } from './createStores'
import { watchRecorder } from './recorder/watchRecorder'

export type RunningStores = {
  /** Resolves when the launch sequence has finished. */
  launch: Promise<void>
  /** Removes every listener except the recorder's, which notifies and saves a running take. */
  detachStores(): void
  /** Removes every listener. A running take continues in the engine. */
  stopStores(): void
}

export function startStores(stores: Stores): RunningStores {
  const listenerRemovers: (() => void)[] = [
    stores.inputs.startListening(),
    stores.services.device.addForegroundListener((isInForeground) => {
      if (!isInForeground) return
      void stores.takes.getState().refreshTakes()
      void stores.exporter.getState().sweepExports()
    }),
  ]
  const stopWatchingRecorder = watchRecorder(
    { ...stores, t: stores.i18n.t },
    stores.recorder,
    stores.inputs.list
  )

  function detachStores(): void {
    listenerRemovers.splice(0).forEach((removeListener) => removeListener())
  }

  async function runLaunchSequence(): Promise<void> {
    const storesLoaded = Promise.all([
      stores.settings.getState().loadSettings(),
      stores.takes.getState().loadTakes(),
      stores.inputs.list.getState().refreshInputs(),
    ])
    // A take that still runs in the engine is reattached to before any other is recovered.
    await stores.recorder
      .getState()
      .restoreRecorder(storesLoaded)
      .finally(() => stores.services.device.hideLaunchScreen())
    // Recovery comes second, because a killed take may have been renamed or have lost its JSON.
    await stores.takes
      .getState()
      .reconcileTakes()
      .finally(stores.recorder.getState().recoverTakes)
    await stores.exporter.getState().sweepExports()
  }

  return {
    launch: runLaunchSequence(),
    detachStores,
    stopStores() {
      detachStores()
      stopWatchingRecorder()
    },
  }
}
