import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useInputList } from '@/features/inputs/useInputs'
import { useStores } from '@/features/StoresContext'

/** Says why no input is listed, and offers the way forward. */
export function MicAccessState() {
  const { t } = useTranslation()
  const { device } = useStores().services
  const { permission, errorMessage, requestPermission, refreshInputs } =
    useInputList()

  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon="mic"
        title={t('inputs.access.askTitle')}
        message={t('inputs.access.askMessage')}
        action={
          <Button
            label={t('inputs.access.askAction')}
            onPress={requestPermission}
            style={styles.action}
          />
        }
      />
    )
  }
  if (permission === 'denied') {
    return (
      <EmptyState
        icon="mic-off"
        title={t('inputs.access.deniedTitle')}
        message={t('inputs.access.deniedMessage')}
        action={
          <Button
            label={t('common.openSettings')}
            onPress={() => device.openAppSettings()}
            style={styles.action}
          />
        }
      />
    )
  }
  return (
    <EmptyState
      icon="mic-off"
      title={t('inputs.access.emptyTitle')}
      message={errorMessage ?? t('inputs.access.emptyMessage')}
      action={
        <Button
          label={t('common.tryAgain')}
          onPress={refreshInputs}
          style={styles.action}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  action: { minWidth: 180 },
})
