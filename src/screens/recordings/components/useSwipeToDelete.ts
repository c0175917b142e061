import { useWindowDimensions } from 'react-native'
import { usePanGesture } from 'react-native-gesture-handler'
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const DELETE_DISTANCE = 96

/** A leftward swipe calls `onDelete`, which resolves with false to bring the row back. */
export function useSwipeToDelete(onDelete: () => Promise<boolean>) {
  const { width } = useWindowDimensions()
  const offsetX = useSharedValue(0)

  async function handleSwipe() {
    if (!(await onDelete())) offsetX.set(withTiming(0))
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: -16,
    failOffsetY: [-12, 12],
    onUpdate: (event) => offsetX.set(Math.min(0, event.translationX)),
    onDeactivate: (event) => {
      const shouldDelete = !event.canceled && offsetX.get() < -DELETE_DISTANCE
      offsetX.set(
        withTiming(
          shouldDelete ? -width : 0,
          { duration: 150 },
          (isFinished) => {
            if (shouldDelete && isFinished) scheduleOnRN(handleSwipe)
          }
        )
      )
    },
  })
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }))

  return { swipeGesture, swipeStyle, isSwiping: () => offsetX.get() !== 0 }
}
