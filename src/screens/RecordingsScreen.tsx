import { useTranslation } from 'react-i18next'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/TabHeader'
import { RecordBar } from './recordings/components/RecordBar'
import { SearchableTakeList } from './recordings/components/SearchableTakeList'

export function RecordingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.appName')} leading={<Logo size={32} />} />
      }
      footer={<RecordBar />}
    >
      <SearchableTakeList />
    </Screen>
  )
}
