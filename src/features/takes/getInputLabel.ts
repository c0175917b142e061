import type { TFunction } from 'i18next'
import type { InputSegment } from '@/types/take'

/** Built-in mics are named in the current language, other inputs by their stored name. */
export function getInputLabel(
  t: TFunction,
  { inputType, inputName }: Pick<InputSegment, 'inputType' | 'inputName'>
): string {
  switch (inputType) {
    case 'builtInBottom':
    case 'builtInFront':
    case 'builtInBack':
      return t(`common.mics.${inputType}`)
    default:
      return inputName
  }
}
