import type { TFunction } from 'i18next'
import type { IconName } from '@/components/Icon'
import { formatByteCount } from '@/i18n/formatByteCount'
import { MIN_FREE_BYTES } from '@/services/AudioEngine'
import { describeTimeline, type TimelineEntry } from '../takes/describeTimeline'
import type { ActiveTake } from './activeTake'

export type TakeAlert = { message: string; icon: IconName }

const ALERT_ICONS: Partial<Record<TimelineEntry['type'], IconName>> = {
  switched: 'arrow-left-right',
  reconfigured: 'refresh-cw',
  interrupted: 'circle-pause',
  gap: 'triangle-alert',
  noBuffers: 'mic-off',
  silenceStarted: 'mic-off',
  stopped: 'circle-stop',
}

export function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1)
}

/** What happened since `previous`. For a take just reattached to, only that it has stopped. */
export function listNewAlerts(
  t: TFunction,
  take: ActiveTake,
  previous: ActiveTake | null
): TakeAlert[] {
  const entries = describeTimeline(t, {
    sampleRateHz: take.sampleRateHz,
    // A switch is worded from the segment before it.
    segments: previous
      ? take.segments.slice(Math.max(0, previous.segments.length - 1))
      : [],
    events: previous
      ? take.events.slice(previous.events.length)
      : take.events.filter(({ type }) => type === 'stopped'),
  })
  return entries.flatMap(({ type, label }) => {
    const icon = ALERT_ICONS[type]
    return icon ? [{ message: capitalizeLabel(label), icon }] : []
  })
}

export function describeLowSpace(t: TFunction, freeBytes: number): string {
  return t(
    freeBytes < MIN_FREE_BYTES
      ? 'recorder.notices.noSpace'
      : 'recorder.notices.lowSpace',
    {
      free: formatByteCount(t, freeBytes),
      minimum: formatByteCount(t, MIN_FREE_BYTES),
    }
  )
}
