import { useEffect, useState } from 'react'
import { useStores } from './StoresContext'

/** The phone's date at this render. The caller renders again on each return to the foreground. */
export function useCurrentDate(): Date {
  const { clock, device } = useStores().services
  const [, setIsInForeground] = useState(true)
  useEffect(() => device.addForegroundListener(setIsInForeground), [device])
  return clock.getCurrentDate()
}
