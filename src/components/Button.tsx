import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { Icon, type IconName } from './Icon'
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
  type ColorName,
} from './theme'
import { Typography } from './Typography'

type Appearance = {
  content: ColorName
  pressed: ColorName
  fill?: ColorName
  border?: ColorName
}

const APPEARANCES = {
  brand: { content: 'onBrand', fill: 'brand', pressed: 'brandPressed' },
  brandTint: {
    content: 'brand',
    fill: 'brandTint',
    pressed: 'brandTintPressed',
  },
  brandText: { content: 'brand', pressed: 'brandTint' },
  record: { content: 'onRecord', fill: 'record', pressed: 'recordPressed' },
  recordTint: {
    content: 'recordInk',
    fill: 'recordTint',
    pressed: 'recordTintPressed',
  },
  recordOutline: {
    content: 'recordInk',
    border: 'line',
    pressed: 'recordTint',
  },
  recordText: { content: 'recordInk', pressed: 'recordTint' },
  neutral: { content: 'ink', fill: 'line', pressed: 'idle' },
  neutralOutline: { content: 'ink', border: 'line', pressed: 'wash' },
} satisfies Record<string, Appearance>

type ButtonVariant = keyof typeof APPEARANCES

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: IconName
  /** Defaults to the label. */
  accessibleName?: string
  isCompact?: boolean
  isLabelHidden?: boolean
  isDisabled?: boolean
  isBusy?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  icon,
  accessibleName = label,
  isCompact = false,
  isLabelHidden = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const colors = useColors()
  const appearance: Appearance = APPEARANCES[variant]
  const { content, fill, border } = appearance
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        pressed && { backgroundColor: colors[appearance.pressed] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isCompact ? 17 : 20} color={content} />
      )}
      {!isLabelHidden && (
        <Typography
          variant={isCompact ? 'label' : 'button'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </Typography>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    minWidth: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
})
