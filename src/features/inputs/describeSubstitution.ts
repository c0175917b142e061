import type { TFunction } from 'i18next'
import { identifyInput, type InputIdentity } from './inputIdentity'

/** Names the substitute when the remembered mic is not connected. Null otherwise. */
export function describeSubstitution(
  t: TFunction,
  selectedInputId: string | null,
  effectiveInput: InputIdentity
): string | null {
  if (selectedInputId === null || selectedInputId === effectiveInput.id) {
    return null
  }
  return t('inputs.absent', {
    name: identifyInput(t, selectedInputId).name,
    substitute: effectiveInput.name,
  })
}
