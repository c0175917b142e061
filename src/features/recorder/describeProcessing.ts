import type { TFunction } from 'i18next'
import { formatTimecode } from '@/i18n/formatDuration'
import type { InputSegment, ProcessingVerdict } from '@/types/take'

export type ProcessingStatus = { verdict: ProcessingVerdict; text: string }

/** A take is not called confirmed while an earlier segment of it was not. */
export function describeProcessing(
  t: TFunction,
  currentVerdict: ProcessingVerdict,
  segments: InputSegment[] = []
): ProcessingStatus {
  const flagged = segments.filter(
    ({ verdict }) => verdict.status === 'mayApply'
  )
  const [first] = flagged
  const endMs = flagged.at(-1)?.endMs ?? null
  if (currentVerdict.status === 'confirmed' && first && endMs !== null) {
    const span = {
      start: formatTimecode(first.startMs),
      end: formatTimecode(endMs),
    }
    return { verdict: first.verdict, text: t('recorder.mayApplyDuring', span) }
  }
  const verdict =
    currentVerdict.status === 'confirmed' && first
      ? first.verdict
      : currentVerdict
  return { verdict, text: t(`common.verdicts.${verdict.status}`) }
}
