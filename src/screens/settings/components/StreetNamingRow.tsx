import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { SwitchRow } from '@/components/SwitchRow'
import { useSettings } from '@/features/settings/useSettings'
import { useStores } from '@/features/StoresContext'

export function StreetNamingRow() {
  const { t } = useTranslation()
  const { device, streetLookup } = useStores().services
  const { settings, updateSettings } = useSettings()
  const [isLocationDenied, setIsLocationDenied] = useState(false)

  async function handleChange(nameByStreet: boolean) {
    void updateSettings({ nameByStreet })
    if (nameByStreet) {
      setIsLocationDenied((await streetLookup.requestPermission()) === 'denied')
    }
  }

  function handleOpenSettings() {
    setIsLocationDenied(false)
    void device.openAppSettings()
  }

  return (
    <>
      <SwitchRow
        label={t('settings.nameByStreet')}
        caption={t('settings.nameByStreetCaption')}
        isOn={settings.nameByStreet}
        onChange={handleChange}
      />
      {settings.nameByStreet && isLocationDenied && (
        <Banner
          icon="map-pin-off"
          message={t('settings.locationDenied')}
          actions={
            <Button
              label={t('common.openSettings')}
              isCompact
              onPress={handleOpenSettings}
            />
          }
        />
      )}
    </>
  )
}
