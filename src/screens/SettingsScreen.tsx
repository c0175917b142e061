import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { LinkRow } from '@/components/LinkRow'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { TabHeader } from '@/components/TabHeader'
import { Typography } from '@/components/Typography'
import { useIsTakeActive } from '@/features/recorder/useRecorder'
import { useSettings } from '@/features/settings/useSettings'
import { useStores } from '@/features/StoresContext'
import { DefaultFormatSection } from './settings/components/DefaultFormatSection'
import { StreetNamingRow } from './settings/components/StreetNamingRow'

export function SettingsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { services, toasts } = useStores()
  const { settings, updateSettings } = useSettings()
  const isTakeActive = useIsTakeActive()

  async function handleOpenDirectory() {
    try {
      await services.device.openRecordingsDirectory()
    } catch {
      toasts.getState().showToast({
        message: t('settings.openFolderFailed'),
        icon: 'triangle-alert',
      })
    }
  }

  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.Settings')} />}>
      <ScrollContent>
        {isTakeActive && (
          <Banner icon="lock" message={t('settings.lockedDuringTake')} />
        )}
        <DefaultFormatSection
          containerLabel={t('settings.defaultFormat')}
          isLocked={isTakeActive}
        />
        <Section>
          <SwitchRow
            label={t('settings.preferStereo')}
            caption={t('settings.preferStereoCaption')}
            isOn={settings.preferStereo}
            isLocked={isTakeActive}
            onChange={(preferStereo) => updateSettings({ preferStereo })}
          />
          <SwitchRow
            label={t('settings.measurementDefault')}
            caption={t('settings.measurementDefaultCaption')}
            isOn={settings.measurementModeDefault}
            isLocked={isTakeActive}
            onChange={(measurementModeDefault) =>
              updateSettings({ measurementModeDefault })
            }
          />
          <StreetNamingRow />
        </Section>
        <Section title={t('settings.privacy')}>
          <Typography>{t('settings.privacyStatement')}</Typography>
        </Section>
        <Section>
          <LinkRow
            icon="folder-open"
            label={t('settings.openFolder')}
            onPress={handleOpenDirectory}
          />
          <LinkRow
            icon="info"
            label={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
