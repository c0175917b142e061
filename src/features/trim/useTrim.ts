import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useStores } from '../StoresContext'
import type { TrimState } from './createTrimStore'

/** The trim state. A running trim is cancelled when the calling screen unmounts. */
export function useTrim(): TrimState {
  const { trim } = useStores()
  useEffect(() => () => trim.getState().cancelTrim(), [trim])
  return useStore(trim)
}
