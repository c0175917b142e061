import { useTranslation } from 'react-i18next'
import { FormatFields } from '@/components/FormatFields'
import { Section } from '@/components/Section'
import { Typography } from '@/components/Typography'
import { createAudioFormat } from '@/features/formats/createAudioFormat'
import { estimateBytesPerSecond } from '@/features/formats/estimateBytesPerSecond'
import { useResolvedFormat } from '@/features/formats/useResolvedFormat'
import { getDefaultFormatOptions } from '@/features/settings/getDefaultFormatOptions'
import { useSettings } from '@/features/settings/useSettings'
import { formatByteCount } from '@/i18n/formatByteCount'
import type { FormatOptions } from '@/types/audioFormat'

const SECONDS_PER_HOUR = 3600

type DefaultFormatSectionProps = { containerLabel?: string; isLocked?: boolean }

export function DefaultFormatSection({
  containerLabel,
  isLocked,
}: DefaultFormatSectionProps) {
  const { t } = useTranslation()
  const { settings, updateSettings } = useSettings()
  const options = getDefaultFormatOptions(settings)
  const format = useResolvedFormat(
    createAudioFormat(options, settings.preferStereo ? 2 : 1)
  )

  function handleChange(changed: FormatOptions) {
    void updateSettings({
      defaultContainer: changed.container,
      defaultSampleRateHz: changed.sampleRateHz,
      defaultBitDepth: changed.bitDepth,
      defaultBitrateKbps: changed.bitrateKbps,
    })
  }

  return (
    <Section>
      <FormatFields
        options={options}
        onChange={handleChange}
        containerLabel={containerLabel}
        isDisabled={isLocked}
      />
      <Typography variant="caption" color="muted">
        {t('settings.hourlySize', {
          size: formatByteCount(
            t,
            estimateBytesPerSecond(format) * SECONDS_PER_HOUR
          ),
          channels: t(`format.channelCounts.${format.channels}`).toLowerCase(),
        })}
      </Typography>
    </Section>
  )
}
