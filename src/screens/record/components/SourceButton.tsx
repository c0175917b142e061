import { Pressable } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/components/theme'
import { Typography } from '@/components/Typography'

type SourceButtonProps = {
  value: string
  actionName: string
  isLocked: boolean
  isOutlined: boolean
  onPress: () => void
  icon?: IconName
}

/** A locked button does not fade, since its value describes the take. */
export function SourceButton({
  value,
  actionName,
  isLocked,
  isOutlined,
  onPress,
  icon,
}: SourceButtonProps) {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={`${actionName} ${value}`}
      disabled={isLocked}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isOutlined && styles.outlined,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} size={17} color="brand" />}
      <Typography
        variant="label"
        isCentered={isOutlined}
        numberOfLines={isOutlined ? 2 : 1}
        style={styles.value}
      >
        {value}
      </Typography>
      {!isLocked && !isOutlined && (
        <Icon name="chevrons-up-down" size={14} color="muted" />
      )}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radii.control,
  },
  outlined: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
  },
  pressed: { backgroundColor: colors.wash },
  value: { flexShrink: 1 },
}))
