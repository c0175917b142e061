import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { createThemedStyles, radii, spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { useSizeClass } from '@/components/useSizeClass'
import type { RowStatus } from '@/features/inputs/createComparisonStore'
import { identifyRoute, type InputDevice } from '@/features/inputs/inputDevices'
import { useComparison, useInputList } from '@/features/inputs/useInputs'
import { useSettings } from '@/features/settings/useSettings'
import { formatSampleRate } from '@/i18n/formatSampleRate'
import { joinFacts } from '@/i18n/joinFacts'
import type { InputPort } from '@/types/inputRoute'
import { MicChannelOptions } from './MicChannelOptions'
import {
  MicRowMeter,
  PeakFigure,
  RmsFigure,
  ROW_METER_HEIGHT,
} from './MicRowLevels'

const ROW_PADDING = 10

const PORT_ICONS: Record<InputPort['portKind'], IconName> = {
  builtIn: 'smartphone',
  bluetooth: 'bluetooth',
  wiredHeadset: 'headset',
  usb: 'usb',
}

type MicRowProps = {
  input: InputDevice
  isSelected: boolean
  canMeter: boolean
}

function listPortFacts(t: TFunction, port: InputPort, isLoudest: boolean) {
  const facts: string[] = [t(`inputs.kinds.${port.portKind}`)]
  if (isLoudest) {
    facts.push(t('inputs.loudest'))
  } else if (port.portKind !== 'builtIn' && port.sampleRatesHz.length > 0) {
    const rate = formatSampleRate(t, Math.max(...port.sampleRatesHz))
    facts.push(t('inputs.upToRate', { rate }))
  }
  return facts
}

function describeFault(
  t: TFunction,
  inputs: InputDevice[],
  status?: RowStatus
) {
  if (status?.state === 'failed') return t('inputs.openFailed')
  if (status?.state !== 'ignored') return null
  const { name } = identifyRoute(t, inputs, status.routedPort)
  return t('inputs.ignored', { name })
}

export function MicRow({ input, isSelected, canMeter }: MicRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isNarrow } = useSizeClass()
  const { updateSettings } = useSettings()
  const { inputs } = useInputList()
  const status = useComparison((state) => state.statuses[input.id])
  const meter = useComparison((state) => state.getMeter(input.id))
  const isLoudest = useComparison((state) => state.loudestInputId === input.id)

  const facts = listPortFacts(t, input.port, isLoudest)
  const stereoLabel = input.supportsStereo && t('format.channelCounts.2')
  const fault = canMeter ? describeFault(t, inputs, status) : null
  const remark = canMeter ? fault : t('inputs.selectToMeter')
  const hasMeter = remark === null

  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <View>
        <Pressable
          role="radio"
          aria-label={[input.name, ...facts, stereoLabel, remark]
            .filter(Boolean)
            .join(', ')}
          aria-checked={isSelected}
          onPress={() => updateSettings({ selectedInputId: input.id })}
          style={({ pressed }) => [
            styles.radio,
            hasMeter && styles.radioWithMeter,
            pressed && styles.pressed,
          ]}
        >
          <Icon
            name={isSelected ? 'circle-check' : PORT_ICONS[input.port.portKind]}
            size={22}
            color={isSelected ? 'brand' : 'muted'}
          />
          <View aria-hidden style={styles.lines}>
            <View style={styles.line}>
              <View style={styles.name}>
                <Typography variant="rowTitle" style={styles.nameText}>
                  {input.name}
                </Typography>
                {stereoLabel && (
                  <Typography
                    variant="tabLabel"
                    color="brand"
                    style={styles.badge}
                  >
                    {stereoLabel}
                  </Typography>
                )}
              </View>
              {hasMeter && !isNarrow && <PeakFigure meter={meter} />}
            </View>
            <View style={styles.line}>
              <Typography
                variant="caption"
                color={isLoudest ? 'brand' : 'muted'}
                style={styles.facts}
              >
                {joinFacts(...facts)}
              </Typography>
              {hasMeter && !isNarrow && (
                <RmsFigure meter={meter} status={status} />
              )}
            </View>
            {hasMeter && isNarrow && (
              <>
                <PeakFigure meter={meter} />
                <RmsFigure meter={meter} status={status} />
              </>
            )}
            {remark !== null && (
              <Typography
                variant="caption"
                color={fault ? 'cautionInk' : 'muted'}
              >
                {remark}
              </Typography>
            )}
          </View>
        </Pressable>
        {/* A screen reader cannot reach a radio's children, so the meter lies over it. */}
        {hasMeter && (
          <View style={styles.meter}>
            <MicRowMeter
              meter={meter}
              micName={input.name}
              isHeld={status?.state !== 'live'}
            />
          </View>
        )}
      </View>
      {isSelected && input.supportsStereo && (
        <MicChannelOptions input={input} />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // The padding gives way to the selected border, so that selecting moves nothing.
  card: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  selectedCard: { padding: 0, borderWidth: 2, borderColor: colors.brand },
  radio: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: ROW_PADDING,
    borderRadius: radii.field,
  },
  radioWithMeter: {
    paddingBottom: spacing.sm + ROW_METER_HEIGHT + ROW_PADDING,
  },
  pressed: { backgroundColor: colors.wash },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  nameText: { flexShrink: 1 },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.brandTint,
  },
  facts: { flex: 1 },
  meter: {
    position: 'absolute',
    left: ROW_PADDING,
    right: ROW_PADDING,
    bottom: ROW_PADDING,
    pointerEvents: 'none',
  },
}))
