import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/components/theme'
import { useCurrentMicName } from '@/features/inputs/useInputs'
import {
  useCurrentFormat,
  useIsTakeActive,
} from '@/features/recorder/useRecorder'
import { formatAudioFormat } from '@/i18n/formatAudioFormat'
import { SourceButton } from './SourceButton'

/** The mic and the format, each opening its sheet. Outlined on the Record screen. */
export function SourceButtons({
  isOutlined = false,
}: {
  isOutlined?: boolean
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLocked = useIsTakeActive()
  const micName = useCurrentMicName()
  const format = useCurrentFormat()
  return (
    <View style={[styles.row, isOutlined && styles.outlinedRow]}>
      <SourceButton
        icon="mic"
        value={micName}
        actionName={t('inputs.choose')}
        isLocked={isLocked}
        onPress={() => navigation.navigate('MicPicker')}
        isOutlined={isOutlined}
      />
      <SourceButton
        value={formatAudioFormat(t, format)}
        actionName={t('recorder.chooseFormat')}
        isLocked={isLocked}
        onPress={() => navigation.navigate('FormatPicker')}
        isOutlined={isOutlined}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // A long mic name takes the whole line, and the format moves below it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  outlinedRow: { rowGap: spacing.sm },
})
