import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { MIN_TOUCH_SIZE, spacing } from './theme'
import { Typography } from './Typography'
import { useGoBack } from './useGoBack'

type HeaderBarProps = {
  title: string | ReactElement
  /** "close" suits a screen that slides up. Both go back. */
  dismissal?: 'back' | 'close'
  action?: ReactNode
}

export function HeaderBar({
  title,
  dismissal = 'back',
  action,
}: HeaderBarProps) {
  const { t } = useTranslation()
  const goBack = useGoBack()
  return (
    <View style={styles.bar}>
      <IconButton accessibleName={t(`common.${dismissal}`)} onPress={goBack}>
        <Icon
          name={dismissal === 'back' ? 'arrow-left' : 'chevron-down'}
          size={24}
        />
      </IconButton>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Typography
            role="heading"
            variant="title"
            isCentered
            numberOfLines={2}
          >
            {title}
          </Typography>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
})
