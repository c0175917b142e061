import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { JobProgress } from '@/components/JobProgress'
import {
  isJobActive,
  type ExportDestination,
  type ExportJob,
} from '@/features/export/createExportStore'

type ExportActionCardProps = {
  job: ExportJob | null
  onExport: (destination: ExportDestination) => void
  onCancel: () => void
}

export function ExportActionCard({
  job,
  onExport,
  onCancel,
}: ExportActionCardProps) {
  const { t } = useTranslation()
  const getButtonProps = (destination: ExportDestination) => ({
    isDisabled: isJobActive(job),
    isBusy: job?.state === 'delivering' && job.destination === destination,
    onPress: () => onExport(destination),
    style: styles.button,
  })
  return (
    <ActionCard>
      {(job?.state === 'queued' || job?.state === 'running') && (
        <JobProgress
          label={t('library.export.converting')}
          progress={job.progress}
          onCancel={onCancel}
        />
      )}
      <ButtonRow>
        <Button
          label={t('library.export.saveToFiles')}
          icon="folder-down"
          {...getButtonProps('files')}
        />
        <Button
          label={t('library.export.share')}
          icon="share"
          variant="brandTint"
          {...getButtonProps('share')}
        />
      </ButtonRow>
    </ActionCard>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
})
