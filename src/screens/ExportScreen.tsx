import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FormatFields } from '@/components/FormatFields'
import { HeaderBar } from '@/components/HeaderBar'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Typography } from '@/components/Typography'
import { isJobActive } from '@/features/export/createExportStore'
import {
  createExportFormat,
  getInitialExportOptions,
} from '@/features/export/exportFormat'
import { useExport } from '@/features/export/useExport'
import { useResolvedFormat } from '@/features/formats/useResolvedFormat'
import { useSettings } from '@/features/settings/useSettings'
import { useTake } from '@/features/takes/useTakes'
import { formatAudioFormat } from '@/i18n/formatAudioFormat'
import { formatDuration } from '@/i18n/formatDuration'
import { joinFacts } from '@/i18n/joinFacts'
import type { StackScreenProps } from '@/navigation/types'
import type { Take } from '@/types/take'
import { ExportActionCard } from './export/components/ExportActionCard'
import { ExportEstimate } from './export/components/ExportEstimate'

function ExportForm({ take }: { take: Take }) {
  const { t } = useTranslation()
  const { settings } = useSettings()
  const { job, exportTake, cancelExport } = useExport()
  const [options, setOptions] = useState(() =>
    getInitialExportOptions(take, settings)
  )
  const requestedFormat = createExportFormat(take, options)
  const format = useResolvedFormat(requestedFormat)

  return (
    <Screen
      header={<HeaderBar title={t('library.export.title')} />}
      footer={
        <ExportActionCard
          job={job}
          onExport={(destination) => exportTake(take, format, destination)}
          onCancel={cancelExport}
        />
      }
    >
      <ScrollContent>
        <View>
          <Typography variant="rowTitle" numberOfLines={2}>
            {take.name}
          </Typography>
          <Typography variant="caption" color="muted">
            {joinFacts(
              formatAudioFormat(t, take),
              formatDuration(take.durationMs)
            )}
          </Typography>
        </View>
        <Section>
          <FormatFields
            options={options}
            onChange={setOptions}
            isDisabled={isJobActive(job)}
          />
        </Section>
        <ExportEstimate
          take={take}
          requestedFormat={requestedFormat}
          format={format}
        />
      </ScrollContent>
    </Screen>
  )
}

export function ExportScreen({ route }: StackScreenProps<'Export'>) {
  const take = useTake(route.params.takeId)
  return take ? <ExportForm take={take} /> : null
}
