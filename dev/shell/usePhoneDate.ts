import { useEffect, useState } from 'react'
import { usePhoneState } from './SocketContext'

const REFRESH_INTERVAL_MS = 10_000

export function usePhoneDate(): Date {
  const { world } = usePhoneState()
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    const interval = setInterval(
      () => setNowMs(Date.now()),
      REFRESH_INTERVAL_MS
    )
    return () => clearInterval(interval)
  }, [])
  return new Date(nowMs + world.clockOffsetMs)
}
