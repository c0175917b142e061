import { useTranslation } from 'react-i18next'
import { useTakeInput } from '@/features/inputs/useInputs'
import type { RecorderState } from '@/features/recorder/RecorderState'
import { capitalizeLabel } from '@/features/recorder/takeAlerts'
import { useRecorder } from '@/features/recorder/useRecorder'
import { Notice } from './Notice'

function selectInterruptionReason({ phase, take }: RecorderState) {
  if (phase !== 'interrupted') return undefined
  return take?.events.filter((event) => event.type === 'interrupted').at(-1)
    ?.reason
}

function selectIsSilent({ take }: RecorderState): boolean {
  const silenceEvents = take?.events.filter(
    ({ type }) => type === 'silenceStarted' || type === 'silenceEnded'
  )
  return silenceEvents?.at(-1)?.type === 'silenceStarted'
}

/** The one condition of the active take that most needs attention, for as long as it lasts. */
export function TakeNotices() {
  const { t } = useTranslation()
  const { isRouteLost } = useTakeInput()
  const saveErrorMessage = useRecorder((state) => state.saveErrorMessage)
  const interruptionReason = useRecorder(selectInterruptionReason)
  const isSilent = useRecorder(selectIsSilent)
  const deadChannel = useRecorder(({ take }) => take?.statistics.deadChannel)
  const hasIdenticalChannels = useRecorder(
    ({ take }) => take?.statistics.hasIdenticalChannels
  )

  if (saveErrorMessage !== null) {
    return (
      <Notice
        message={t('recorder.notices.saveFailed', { cause: saveErrorMessage })}
      />
    )
  }
  if (interruptionReason) {
    const cause = capitalizeLabel(
      t(`library.timeline.interrupted.${interruptionReason}`)
    )
    return <Notice message={t('recorder.notices.interrupted', { cause })} />
  }
  if (isRouteLost || isSilent)
    return <Notice message={t('recorder.notices.routeLost')} />
  if (deadChannel)
    return <Notice message={t(`recorder.notices.deadChannel.${deadChannel}`)} />
  if (hasIdenticalChannels) {
    return (
      <Notice
        message={t('recorder.notices.identicalChannels')}
        isCaution={false}
      />
    )
  }
  return null
}
