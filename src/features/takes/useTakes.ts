import { useStore } from 'zustand'
import type { Take } from '@/types/take'
import { useStores } from '../StoresContext'
import type { TakesState } from './TakesState'

export function useTakes<Selection>(
  select: (state: TakesState) => Selection
): Selection {
  return useStore(useStores().takes, select)
}

export function useTake(takeId: string): Take | undefined {
  return useTakes((state) => state.takes.find((take) => take.id === takeId))
}
