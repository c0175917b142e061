import { useTranslation } from 'react-i18next'
import { identifyRoute } from '@/features/inputs/inputDevices'
import { useInputList, useTakeInput } from '@/features/inputs/useInputs'
import {
  listRecordNotices,
  type NoticeAction,
} from '@/features/recorder/listRecordNotices'
import { useIsTakeActive } from '@/features/recorder/useRecorder'
import { useSettings } from '@/features/settings/useSettings'
import { useStores } from '@/features/StoresContext'
import { Notice } from './Notice'

/** What the user should know before tapping Record. */
export function ReadyNotices() {
  const { t } = useTranslation()
  const { restartPlan } = useStores().inputs
  const { inputs } = useInputList()
  const { settings, updateSettings } = useSettings()
  const { input, errorMessage, isRouteLost, soundChannel, setMeasurementMode } =
    useTakeInput()
  const isStarting = useIsTakeActive()

  function handleAction(action: NoticeAction) {
    if (isStarting) return
    if (action.type === 'leaveMeasurementMode') setMeasurementMode(false)
    else void updateSettings(action.changes)
  }

  if (errorMessage !== null || isRouteLost) {
    return (
      <Notice
        message={errorMessage ?? t('recorder.notices.routeLost')}
        actions={[{ label: t('common.tryAgain'), onPress: restartPlan }]}
      />
    )
  }
  if (!input) return null

  const routedMic = identifyRoute(t, inputs, input.route)
  return listRecordNotices(t, { input, routedMic, settings, soundChannel }).map(
    (notice) => (
      <Notice
        key={notice.message}
        message={notice.message}
        isCaution={notice.isCaution}
        actions={notice.actions?.map((action) => ({
          label: action.label,
          onPress: () => handleAction(action),
        }))}
      />
    )
  )
}
