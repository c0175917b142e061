import type { TFunction } from 'i18next'
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native'

type ValueRange = { min: number; max: number; now: number }

/**
 * Accessibility props for a value that keeps changing and must be spoken only on request, since
 * the speech would be recorded. The view's children must be hidden or hold no text.
 */
export function getQuietValueProps(
  t: TFunction,
  valueText: string,
  range?: ValueRange
): ViewProps {
  // Android appends aria-valuetext to the content description, and TalkBack speaks each change
  // of the focused view's description. It would also read a range as a percentage.
  if (Platform.OS === 'android') {
    return {
      accessible: true,
      accessibilityActions: [
        { name: 'activate', label: t('common.readAloud') },
      ],
      onAccessibilityAction: () =>
        AccessibilityInfo.announceForAccessibility(valueText),
    }
  }
  // iOS posts no notification for a new value, so VoiceOver reads it only on focus.
  if (!range)
    return { accessible: true, accessibilityValue: { text: valueText } }
  const { min, max, now } = range
  return {
    accessible: true,
    'aria-valuetext': valueText,
    'aria-valuemin': min,
    'aria-valuemax': max,
    // React Native stores the value as an integer.
    'aria-valuenow': Math.round(Math.min(max, Math.max(min, now))),
  }
}
