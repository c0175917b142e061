import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Icon } from '@/components/Icon'
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/components/theme'
import { Typography } from '@/components/Typography'

type TakeTitleProps = { name: string; onPress: () => void }

export function TakeTitle({ name, onPress }: TakeTitleProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={t('library.detail.renameNamed', { name })}
      onPress={onPress}
      style={({ pressed }) => [styles.title, pressed && styles.pressed]}
    >
      <Typography
        variant="title"
        isCentered
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Typography>
      <Icon name="pencil" size={15} color="muted" />
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.line },
  name: { flexShrink: 1 },
}))
