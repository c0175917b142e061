import type { ViewProps } from 'react-native'

type Adjustable = {
  name: string
  valueText: string
  /** From 0 to 1. */
  position: number
  onAdjust: (direction: -1 | 1) => void
}

/** Lets a screen reader step a control that is otherwise dragged. */
export function getAdjustableProps({
  name,
  valueText,
  position,
  onAdjust,
}: Adjustable): ViewProps {
  return {
    accessible: true,
    // On iOS, role="slider" does not set the adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': name,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(position * 100),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  }
}
