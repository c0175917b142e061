import { millisecondsInDay } from 'date-fns/constants'
import type { Take } from '@/types/take'

export const RETENTION_DAYS = 30

/** Days until a deleted take is purged, rounded up. An invalid or earlier date never gives 0. */
export function getDaysLeft(
  { deletedAt }: Pick<Take, 'deletedAt'>,
  now: Date
): number {
  const elapsedMs = now.getTime() - Date.parse(deletedAt ?? '')
  if (Number.isNaN(elapsedMs) || elapsedMs < 0) return RETENTION_DAYS
  return Math.max(0, RETENTION_DAYS - Math.floor(elapsedMs / millisecondsInDay))
}
