import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Section } from '@/components/Section'
import { describeTimeline } from '@/features/takes/describeTimeline'
import type { Take } from '@/types/take'
import { TimelineRow } from './TimelineRow'

const COLLAPSED_ROW_COUNT = 6

export function TimelineSection({ take }: { take: Take }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const entries = useMemo(() => describeTimeline(t, take), [t, take])
  if (entries.length === 0) return null

  // A run of clips must never hide a change of mic.
  const visibleEntries = entries.filter(
    (entry, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || entry.type === 'switched'
  )
  const hiddenCount = entries.length - visibleEntries.length
  return (
    <Section title={t('library.detail.timeline')}>
      {visibleEntries.map((entry, index) => (
        <TimelineRow key={index} take={take} entry={entry} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('library.detail.showMoreEvents', { count: hiddenCount })}
          variant="brandText"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  )
}
