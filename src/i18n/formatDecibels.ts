import type { TFunction } from 'i18next'

/** One decimal and a true minus sign: "−9.2". Silence is "−∞", and no reading is a dash. */
export function formatDecibels(t: TFunction, levelDb: number | null): string {
  if (levelDb === null) return '–'
  if (levelDb === -Infinity) return '−∞'
  // Meters format dozens of figures a second, and each Intl call is a native call on Hermes.
  const magnitude = Math.abs(levelDb).toFixed(1)
  const sign = levelDb < 0 && magnitude !== '0.0' ? '−' : ''
  return sign + magnitude.replace('.', t('format.decimalSeparator'))
}
