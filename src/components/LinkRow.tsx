import { StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { PressableRow } from './PressableRow'
import type { ColorName } from './theme'
import { Typography } from './Typography'

type LinkRowProps = {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
}

export function LinkRow({ icon, label, onPress, color }: LinkRowProps) {
  return (
    <PressableRow role="button" aria-label={label} onPress={() => onPress()}>
      <Icon name={icon} size={18} color={color} />
      <Typography variant="label" color={color} style={styles.label}>
        {label}
      </Typography>
      <Icon name="chevron-right" size={18} color="muted" />
    </PressableRow>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
})
