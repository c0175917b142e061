import type { EventSubscription } from 'react-native'

/** An event source whose addListener has the shape of a TurboModule event. */
export function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>()
  return {
    addListener(listener: (payload: Payload) => void) {
      listeners.add(listener)
      const remove = (): void => void listeners.delete(listener)
      return { remove } as EventSubscription
    },
    emit(payload: Payload): void {
      for (const listener of [...listeners]) listener(payload)
    },
  }
}
