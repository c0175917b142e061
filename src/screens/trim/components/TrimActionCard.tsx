import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { ButtonRow, halfWidthStyle } from '@/components/ButtonRow'
import { Dialog } from '@/components/Dialog'
import { JobProgress } from '@/components/JobProgress'
import { describeError } from '@/features/describeError'
import { useStores } from '@/features/StoresContext'
import type { TrimState } from '@/features/trim/createTrimStore'
import type { FrameRange } from '@/features/trim/trimRange'
import { hasErrorCode } from '@/services/EngineError'
import type { Take } from '@/types/take'

type TrimActionCardProps = { take: Take; range: FrameRange; trim: TrimState }

export function TrimActionCard({ take, range, trim }: TrimActionCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showToast } = useStores().toasts.getState()
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false)
  const isWholeTake = range.toFrame - range.fromFrame === take.frameCount
  const isDisabled = isWholeTake || trim.progress !== null

  function showSavedTake(takeId: string, message: string) {
    showToast({ message, icon: 'scissors' })
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo('TakeDetail', { takeId }))
  }

  function showFailure(error: unknown) {
    if (hasErrorCode(error, 'cancelled')) return
    showToast({
      message: t('library.trim.failed', { cause: describeError(t, error) }),
      icon: 'triangle-alert',
    })
  }

  function handleSaveAsNew() {
    trim
      .saveTrimAsNew(take, range)
      .then(
        (takeId) => showSavedTake(takeId, t('library.trim.savedAsNew')),
        showFailure
      )
  }

  function handleReplace() {
    setIsConfirmingReplace(false)
    trim
      .replaceWithTrim(take, range)
      .then(
        () => showSavedTake(take.id, t('library.trim.replaced')),
        showFailure
      )
  }

  return (
    <ActionCard>
      {trim.progress !== null && (
        <JobProgress
          label={t('library.trim.trimming')}
          progress={trim.progress}
          onCancel={trim.cancelTrim}
        />
      )}
      <ButtonRow>
        <Button
          label={t('library.trim.replace')}
          variant="neutralOutline"
          isDisabled={isDisabled}
          onPress={() => setIsConfirmingReplace(true)}
          style={halfWidthStyle}
        />
        <Button
          label={t('library.trim.saveAsNew')}
          isDisabled={isDisabled}
          onPress={handleSaveAsNew}
          style={halfWidthStyle}
        />
      </ButtonRow>
      {isConfirmingReplace && (
        <Dialog
          title={t('library.trim.confirmReplace')}
          message={t('library.trim.confirmReplaceMessage')}
          confirmLabel={t('library.trim.replace')}
          isDestructive
          onConfirm={handleReplace}
          onCancel={() => setIsConfirmingReplace(false)}
        />
      )}
    </ActionCard>
  )
}
