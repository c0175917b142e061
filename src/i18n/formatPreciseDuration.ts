import type { TFunction } from 'i18next'
import { formatDuration } from './formatDuration'

/** Whole elapsed tenths of a second: "2:38.5". */
export function formatPreciseDuration(
  t: TFunction,
  durationMs: number
): string {
  const tenths = Math.floor(durationMs / 100) % 10
  return `${formatDuration(durationMs)}${t('format.decimalSeparator')}${tenths}`
}
