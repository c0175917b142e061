import { useTranslation } from 'react-i18next'
import { LOW_SPACE_BYTES } from '@/features/recorder/freeSpace'
import { describeLowSpace } from '@/features/recorder/takeAlerts'
import { useRecorder } from '@/features/recorder/useRecorder'
import { Notice } from './Notice'

export function LowSpaceNotice() {
  const { t } = useTranslation()
  const freeBytes = useRecorder((state) => state.freeBytes)
  if (freeBytes === null || freeBytes >= LOW_SPACE_BYTES) return null
  return <Notice message={describeLowSpace(t, freeBytes)} />
}
