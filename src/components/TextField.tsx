import { useEffect } from 'react'
import {
  AccessibilityInfo,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native'
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
} from './theme'
import { Typography } from './Typography'

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string
  error?: string
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const colors = useColors()
  const styles = useStyles()
  const hasError = error !== undefined

  // role="alert" announces nothing on iOS or Android.
  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error)
  }, [error])

  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="captionLabel" color="muted">
        {label}
      </Typography>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          hasError && styles.invalid,
        ]}
      />
      {hasError && (
        <Typography role="alert" variant="caption" color="recordInk">
          {error}
        </Typography>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.idle,
    borderRadius: radii.field,
    backgroundColor: colors.canvas,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
  invalid: { borderColor: colors.recordInk },
}))
