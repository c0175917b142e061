import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/Sheet'
import { useIsTakeActive } from '@/features/recorder/useRecorder'
import { DefaultFormatSection } from './settings/components/DefaultFormatSection'

export function FormatPickerScreen() {
  const { t } = useTranslation()
  const isTakeActive = useIsTakeActive()
  return (
    <Sheet
      title={t('settings.formatSheetTitle')}
      subtitle={t(
        isTakeActive
          ? 'settings.lockedDuringTake'
          : 'settings.formatSheetSubtitle'
      )}
    >
      <DefaultFormatSection isLocked={isTakeActive} />
    </Sheet>
  )
}
