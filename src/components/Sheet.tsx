import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { Button } from './Button'
import { FontScaleLimit } from './FontScaleLimit'
import { ScrollContent } from './ScrollContent'
import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing } from './theme'
import { ToastList } from './toast/ToastList'
import { Typography } from './Typography'
import { useGoBack } from './useGoBack'

const ENTRY_OFFSET = 120
const DISMISS_DISTANCE = 80

type SheetProps = { title: string; subtitle?: string; children: ReactNode }

/** The body of a "transparentModal" route. Done, the scrim and a downward drag all close it. */
export function Sheet({ title, subtitle, children }: SheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const handleClose = useGoBack()
  const offsetY = useSharedValue(ENTRY_OFFSET)

  useEffect(() => offsetY.set(withTiming(0, { duration: 200 })), [offsetY])

  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: (event) => offsetY.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (offsetY.get() > DISMISS_DISTANCE) scheduleOnRN(handleClose)
      else offsetY.set(withTiming(0))
    },
  })
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }))

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={handleClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={handleClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={styles.handle} />
            <View style={styles.header}>
              <FontScaleLimit>
                <View style={styles.titles}>
                  <Typography role="heading" variant="title">
                    {title}
                  </Typography>
                  {subtitle !== undefined && (
                    <Typography variant="caption" color="muted">
                      {subtitle}
                    </Typography>
                  )}
                </View>
                <Button
                  label={t('common.done')}
                  variant="brandText"
                  isCompact
                  onPress={handleClose}
                />
              </FontScaleLimit>
            </View>
          </View>
        </GestureDetector>
        <View style={styles.body}>
          <ScrollContent>{children}</ScrollContent>
          <ToastList />
        </View>
      </Animated.View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
    backgroundColor: colors.canvas,
    boxShadow: `0 -1px 0 ${colors.line}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.idle,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  body: { flexShrink: 1 },
}))
