import { createContext, useEffect, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useStore } from 'zustand'
import type { Toast, ToastStore } from './createToastStore'

export const ToastsContext = createContext<Toast[]>([])

type ToastProviderProps = { store: ToastStore; children: ReactNode }

export function ToastProvider({ store, children }: ToastProviderProps) {
  const toasts = useStore(store, (state) => state.toasts)
  const latestToast = toasts.at(-1)

  useEffect(() => {
    if (latestToast && !latestToast.isSilent) {
      AccessibilityInfo.announceForAccessibility(latestToast.message)
    }
  }, [latestToast])

  return <ToastsContext value={toasts}>{children}</ToastsContext>
}
