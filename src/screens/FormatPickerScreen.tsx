import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/Sheet'
import { DefaultFormatSection } from './settings/components/DefaultFormatSection'

export function FormatPickerScreen() {
  const { t } = useTranslation()
  return (
    <Sheet
      title={t('settings.formatSheetTitle')}
      subtitle={t('settings.formatSheetSubtitle')}
    >
      <DefaultFormatSection />
    </Sheet>
  )
}
