import type { TFunction } from 'i18next'
import type { Take } from '@/types/take'
import { getInputLabel } from './getInputLabel'

/** The first mic and the number of others, such as "Earbuds +1". */
export function summarizeInputs(t: TFunction, { segments }: Take): string {
  const [firstSegment] = segments
  if (!firstSegment) return t('library.unknownMic')
  const label = getInputLabel(t, firstSegment)
  const otherCount =
    new Set(segments.map((segment) => segment.inputId)).size - 1
  return otherCount === 0 ? label : `${label} +${otherCount}`
}
