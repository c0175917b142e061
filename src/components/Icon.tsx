import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import { useColors, type ColorName } from './theme'

export type IconName = LucideIconName

type IconProps = { name: IconName; size?: number; color?: ColorName }

export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  const colors = useColors()
  return <Lucide aria-hidden name={name} size={size} color={colors[color]} />
}
