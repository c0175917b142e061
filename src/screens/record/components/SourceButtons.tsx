import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createThemedStyles, spacing } from '@/components/theme'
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
  const styles = useStyles()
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
        style={isOutlined && styles.outlined}
      />
      <SourceButton
        value={formatAudioFormat(t, format)}
        actionName={t('recorder.chooseFormat')}
        isLocked={isLocked}
        onPress={() => navigation.navigate('FormatPicker')}
        style={isOutlined && styles.outlined}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  outlinedRow: { gap: spacing.sm },
  outlined: { flexGrow: 1, borderWidth: 1, borderColor: colors.line },
}))
