import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { halfWidthStyle } from '@/components/ButtonRow'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { TextInputDialog } from '@/components/TextInputDialog'
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/components/theme'
import { Typography } from '@/components/Typography'
import { parseTimeInput } from '@/features/trim/parseTimeInput'
import {
  getStepFrameCount,
  moveRangeEdge,
  type RangeEdge,
} from '@/features/trim/trimRange'
import { formatPreciseDuration } from '@/i18n/formatPreciseDuration'
import { convertFramesToMs, convertMsToFrames } from '@/utils/frameTime'
import type { RangeControlProps } from './RangeControlProps'

/** Sets one edge without dragging: by steps, or by typing a time. */
export function EdgeStepper({
  take,
  range,
  edge,
  onMoveEdge,
}: RangeControlProps & { edge: RangeEdge }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isTyping, setIsTyping] = useState(false)
  const step = getStepFrameCount(take)
  const formatFrame = (frame: number) =>
    formatPreciseDuration(t, convertFramesToMs(frame, take.sampleRateHz))
  const time = formatFrame(range[edge])

  function handleSubmit(text: string): string | null {
    const timeMs = parseTimeInput(text)
    const frame =
      timeMs === null ? null : convertMsToFrames(timeMs, take.sampleRateHz)
    const minFrame = moveRangeEdge(take, range, edge, 0)[edge]
    const maxFrame = moveRangeEdge(take, range, edge, take.frameCount)[edge]
    if (frame === null || frame < minFrame || frame > maxFrame) {
      return t('library.trim.invalidTime', {
        min: formatFrame(minFrame),
        max: formatFrame(maxFrame),
      })
    }
    onMoveEdge(edge, frame)
    return null
  }

  return (
    <View style={[styles.card, halfWidthStyle]}>
      <Typography variant="caption" color="muted" isCentered>
        {t(`library.trim.${edge}.label`)}
      </Typography>
      <View style={styles.controls}>
        <IconButton
          accessibleName={t(`library.trim.${edge}.earlier`)}
          onPress={() => onMoveEdge(edge, range[edge] - step)}
        >
          <Icon name="minus" color="brand" />
        </IconButton>
        <Pressable
          role="button"
          aria-label={t(`library.trim.${edge}.edit`, { time })}
          onPress={() => setIsTyping(true)}
          style={({ pressed }) => [styles.time, pressed && styles.pressed]}
        >
          <Typography variant="figureLarge">{time}</Typography>
        </Pressable>
        <IconButton
          accessibleName={t(`library.trim.${edge}.later`)}
          onPress={() => onMoveEdge(edge, range[edge] + step)}
        >
          <Icon name="plus" color="brand" />
        </IconButton>
      </View>
      {isTyping && (
        <TextInputDialog
          title={t(`library.trim.${edge}.handle`)}
          label={t('library.trim.time')}
          initialText={time}
          keyboardType="numbers-and-punctuation"
          onSubmit={handleSubmit}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingTop: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.wash,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  time: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.line },
}))
