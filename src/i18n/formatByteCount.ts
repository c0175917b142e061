import type { TFunction } from 'i18next'
import prettyBytes from 'pretty-bytes'

export function formatByteCount(t: TFunction, byteCount: number): string {
  // pretty-bytes scales and rounds, but has no translated units.
  const [amount = '', unit = ''] = prettyBytes(Math.round(byteCount)).split(' ')
  return t('format.bytes', {
    amount: Number(amount),
    prefix: unit.replace('B', ''),
  })
}
