import type { TFunction } from 'i18next'
import { EngineError } from '@/services/EngineError'

/** The cause of a failure, as a sentence for the user. */
export function describeError(t: TFunction, error: unknown): string {
  return t(`errors.${error instanceof EngineError ? error.code : 'unknown'}`)
}
