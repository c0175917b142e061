import { Pressable, View } from 'react-native'
import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from './theme'
import { Typography } from './Typography'

const MAX_SEGMENTS_PER_ROW = 4

type SegmentedControlProps<Value> = {
  accessibleName: string
  values: readonly Value[]
  selectedValue: Value
  getLabel: (value: Value) => string
  onChange: (value: Value) => void
  isDisabled?: boolean
}

export function SegmentedControl<Value extends string | number>({
  accessibleName,
  values,
  selectedValue,
  getLabel,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  return (
    <View
      role="radiogroup"
      aria-label={accessibleName}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(value)}
            style={({ pressed }) => [
              styles.segment,
              values.length > MAX_SEGMENTS_PER_ROW && styles.gridSegment,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Typography
              variant="captionLabel"
              color={isSelected ? 'brand' : 'ink'}
              isCentered
            >
              {getLabel(value)}
            </Typography>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.field,
    backgroundColor: colors.line,
  },
  disabled: { opacity: DISABLED_OPACITY },
  // The inset is a border, so that it stays part of the touch target.
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.line,
    borderRadius: radii.field,
  },
  gridSegment: { minWidth: `${100 / MAX_SEGMENTS_PER_ROW - 1}%` },
  pressed: { backgroundColor: colors.wash },
  selected: { backgroundColor: colors.canvas },
}))
