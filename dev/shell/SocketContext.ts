import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { PhoneSocket } from '../browser/PhoneSocket'
import type { PhoneState } from '../common/PhoneState'
import type { World } from '../common/world'

export const SocketContext = createContext<PhoneSocket | null>(null)

export function useSocket(): PhoneSocket {
  const socket = use(SocketContext)
  if (!socket) throw new Error('useSocket requires a SocketContext provider')
  return socket
}

export function usePhoneState(): PhoneState {
  return useStore(useSocket().store)
}

export function useWorld() {
  const socket = useSocket()
  const { world } = usePhoneState()

  function updateWorld(changes: Partial<World>) {
    socket.sendMessage({ type: 'updateWorld', changes })
    // A controlled input must show its new value before the phone confirms it.
    socket.store.setState({ world: { ...world, ...changes } })
  }

  return { world, updateWorld }
}
