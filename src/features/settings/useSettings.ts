import { useStore } from 'zustand'
import { useStores } from '../StoresContext'
import type { SettingsState } from './createSettingsStore'

export function useSettings(): SettingsState {
  return useStore(useStores().settings)
}
