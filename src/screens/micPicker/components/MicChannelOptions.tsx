import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/components/theme'
import type { InputDevice } from '@/features/inputs/inputDevices'
import { useSettings } from '@/features/settings/useSettings'

const CHANNEL_SIDES = ['left', 'right'] as const

/** Stereo or mono, and for an external input in mono, which of its channels. */
export function MicChannelOptions({ input }: { input: InputDevice }) {
  const { t } = useTranslation()
  const { settings, updateSettings } = useSettings()
  const isExternal = input.port.portKind !== 'builtIn'
  return (
    <View style={styles.options}>
      <SwitchRow
        label={t('inputs.stereo')}
        isOn={settings.preferStereo}
        onChange={(preferStereo) => updateSettings({ preferStereo })}
      />
      {isExternal && !settings.preferStereo && (
        <SegmentedControl
          accessibleName={t('inputs.monoChannel')}
          values={CHANNEL_SIDES}
          selectedValue={settings.monoSourceChannel}
          getLabel={(side) => t(`inputs.channels.${side}`)}
          onChange={(monoSourceChannel) =>
            updateSettings({ monoSourceChannel })
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  options: {
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingBottom: spacing.sm,
  },
})
