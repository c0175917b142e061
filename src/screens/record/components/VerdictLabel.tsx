import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { spacing, type ColorName } from '@/components/theme'
import { Typography } from '@/components/Typography'
import type { ProcessingVerdict } from '@/types/take'

type Status = ProcessingVerdict['status']

const APPEARANCES: Record<Status, { icon: IconName; color: ColorName }> = {
  off: { icon: 'info', color: 'muted' },
  confirmed: { icon: 'shield-check', color: 'brand' },
  mayApply: { icon: 'triangle-alert', color: 'cautionInk' },
}

type VerdictLabelProps = { verdict: ProcessingVerdict; text: string }

export function VerdictLabel({ verdict, text }: VerdictLabelProps) {
  const { t } = useTranslation()
  const { icon, color } = APPEARANCES[verdict.status]
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.text}>
        <Typography color={color}>{text}</Typography>
        {verdict.status === 'mayApply' && (
          <Typography variant="caption" color="muted">
            {t(`common.verdictReasons.${verdict.reason}`)}
          </Typography>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
})
