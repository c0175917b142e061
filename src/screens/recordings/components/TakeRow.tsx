import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { StarIcon } from '@/components/StarIcon'
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useSizeClass } from '@/components/useSizeClass'
import { useTakeActions } from '@/features/takes/useTakeActions'
import { formatAudioFormat } from '@/i18n/formatAudioFormat'
import { formatDuration } from '@/i18n/formatDuration'
import type { Take } from '@/types/take'
import { TakeSummary, useRowStyles } from './TakeSummary'
import { useSwipeToDelete } from './useSwipeToDelete'

export function TakeRow({ take }: { take: Take }) {
  const { t } = useTranslation()
  const { isNarrow } = useSizeClass()
  const navigation = useNavigation()
  const styles = useStyles()
  const rowStyles = useRowStyles()
  const { deleteTake, toggleFavourite } = useTakeActions()
  const { swipeGesture, swipeStyle, isSwiping } = useSwipeToDelete(() =>
    deleteTake(take)
  )

  function handlePress() {
    if (isSwiping()) return
    Keyboard.dismiss()
    navigation.navigate('TakeDetail', { takeId: take.id })
  }

  return (
    <View style={styles.clip}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[styles.slider, swipeStyle]}>
          <Pressable
            role="button"
            accessibilityActions={[
              { name: 'delete', label: t('library.actions.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && deleteTake(take)
            }
            onPress={handlePress}
            style={({ pressed }) => [
              rowStyles.row,
              isNarrow && rowStyles.stacked,
              styles.besideStar,
              pressed && rowStyles.pressed,
            ]}
          >
            <TakeSummary take={take} detail={formatAudioFormat(t, take)} />
            <Typography variant="figure" color="muted">
              {formatDuration(take.durationMs)}
            </Typography>
          </Pressable>
          <IconButton
            accessibleName={t(
              take.favourite
                ? 'library.actions.unfavouriteNamed'
                : 'library.actions.favouriteNamed',
              { name: take.name }
            )}
            onPress={() => toggleFavourite(take)}
            style={styles.star}
          >
            <StarIcon isFilled={take.favourite} />
          </IconButton>
          <View aria-hidden style={styles.deleteTile}>
            <Icon name="trash-2" color="recordInk" />
            <Typography variant="label" color="recordInk">
              {t('library.actions.delete')}
            </Typography>
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  clip: { overflow: 'hidden' },
  slider: { justifyContent: 'center' },
  besideStar: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  star: { position: 'absolute', right: spacing.xs },
  deleteTile: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.recordTint,
  },
}))
