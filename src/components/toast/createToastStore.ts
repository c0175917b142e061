import { createStore } from 'zustand/vanilla'
import type { IconName } from '../Icon'

const TOAST_DURATION_MS = 5000
const MAX_VISIBLE_TOASTS = 2

type ToastContent = {
  message: string
  icon: IconName
  /** Set during capture, when a screen reader's announcement would be recorded. */
  isSilent?: boolean
}

export type Toast = ToastContent & { id: number }

type ToastState = {
  toasts: Toast[]
  showToast(content: ToastContent): void
}

export function createToastStore() {
  let nextId = 0
  return createStore<ToastState>()((set) => {
    function removeToast(id: number): void {
      set(({ toasts }) => ({
        toasts: toasts.filter((toast) => toast.id !== id),
      }))
    }

    return {
      toasts: [],
      showToast(content) {
        const id = nextId++
        set(({ toasts }) => {
          const others = toasts.filter(
            ({ message }) => message !== content.message
          )
          return {
            toasts: [...others, { ...content, id }].slice(-MAX_VISIBLE_TOASTS),
          }
        })
        setTimeout(() => removeToast(id), TOAST_DURATION_MS)
      },
    }
  })
}

export type ToastStore = ReturnType<typeof createToastStore>
