import { StyleSheet, View } from 'react-native'
import { spacing, type ColorName } from './theme'
import { Typography } from './Typography'

type FactRowProps = { label: string; value: string; valueColor?: ColorName }

export function FactRow({ label, value, valueColor }: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <Typography color="muted" style={styles.label}>
        {label}
      </Typography>
      <Typography color={valueColor} style={styles.value}>
        {value}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
})
