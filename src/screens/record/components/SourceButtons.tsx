import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '@/components/theme'
import { useCurrentMicName } from '@/features/inputs/useInputs'
import {
  useCurrentFormat,
  useIsTakeActive,
} from '@/features/recorder/useRecorder'
import { formatAudioFormat } from '@/i18n/formatAudioFormat'
import { SourceButton } from './SourceButton'

/** A long name stays inside its button. With less room than this, the format moves below. */
const MIN_MIC_WIDTH = 110

/** The mic and the format, each opening its sheet. Outlined on the Record screen. */
export function SourceButtons({
  isOutlined = false,
}: {
  isOutlined?: boolean
}) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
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
        style={{ flexGrow: 1, flexBasis: MIN_MIC_WIDTH * fontScale }}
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
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  outlinedRow: { gap: spacing.sm },
})
