import type BackgroundTimer from 'react-native-background-timer'
import type { Clock } from '@/services/Clock'

export function createClock(
  backgroundTimer: Pick<typeof BackgroundTimer, 'setInterval' | 'clearInterval'>
): Clock {
  return {
    getCurrentDate: () => new Date(),
    startBackgroundInterval(callback, intervalMs) {
      const intervalId = backgroundTimer.setInterval(callback, intervalMs)
      return () => backgroundTimer.clearInterval(intervalId)
    },
  }
}
