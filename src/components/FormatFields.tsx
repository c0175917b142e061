import { useTranslation } from 'react-i18next'
import { formatSampleRate } from '@/i18n/formatSampleRate'
import {
  BIT_DEPTHS,
  BITRATES_KBPS,
  CONTAINERS,
  SAMPLE_RATES_HZ,
  type FormatOptions,
} from '@/types/audioFormat'
import { SegmentedControl } from './SegmentedControl'
import { Typography } from './Typography'

type FormatFieldsProps = {
  options: FormatOptions
  onChange: (options: FormatOptions) => void
  containerLabel?: string
  isDisabled?: boolean
}

/** The format form of Settings, Record and Export, laid out for a Section. */
export function FormatFields({
  options,
  onChange,
  containerLabel,
  isDisabled,
}: FormatFieldsProps) {
  const { t } = useTranslation()

  function renderField<Key extends keyof FormatOptions>(
    key: Key,
    label: string,
    values: readonly FormatOptions[Key][],
    getLabel: (value: FormatOptions[Key]) => string
  ) {
    return (
      <>
        <Typography variant="captionLabel" color="muted">
          {label}
        </Typography>
        <SegmentedControl
          accessibleName={label}
          values={values}
          selectedValue={options[key]}
          getLabel={getLabel}
          onChange={(value) => onChange({ ...options, [key]: value })}
          isDisabled={isDisabled}
        />
      </>
    )
  }

  const isLossless = options.container !== 'aac'
  return (
    <>
      {renderField(
        'container',
        containerLabel ?? t('format.container'),
        CONTAINERS,
        (container) => t(`format.containers.${container}`)
      )}
      {isLossless &&
        renderField('bitDepth', t('format.bitDepth'), BIT_DEPTHS, (bits) =>
          t('format.bits', { bits })
        )}
      {isLossless &&
        renderField(
          'sampleRateHz',
          t('format.sampleRate'),
          SAMPLE_RATES_HZ,
          (rateHz) => formatSampleRate(t, rateHz)
        )}
      {!isLossless &&
        renderField('bitrateKbps', t('format.bitrate'), BITRATES_KBPS, (kbps) =>
          t('format.kbps', { kbps })
        )}
    </>
  )
}
