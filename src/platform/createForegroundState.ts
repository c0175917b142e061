import type { AppState, AppStateStatus } from 'react-native'
import type { Device } from '@/services/Device'

// iOS reports "inactive" under a permission prompt or Control Centre, with the app still visible.
function isForegroundStatus(
  status: AppStateStatus | null | undefined
): boolean {
  return status !== 'background'
}

export function createForegroundState(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>
): Pick<Device, 'isInForeground' | 'addForegroundListener'> {
  return {
    isInForeground: () => isForegroundStatus(appState.currentState),

    addForegroundListener(listener) {
      let wasInForeground = isForegroundStatus(appState.currentState)
      const subscription = appState.addEventListener('change', (status) => {
        const isInForeground = isForegroundStatus(status)
        if (isInForeground === wasInForeground) return
        wasInForeground = isInForeground
        listener(isInForeground)
      })
      return () => subscription.remove()
    },
  }
}
