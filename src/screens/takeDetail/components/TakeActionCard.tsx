import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { useGoBack } from '@/components/useGoBack'
import { useTakeActions } from '@/features/takes/useTakeActions'
import { getStepFrameCount } from '@/features/trim/trimRange'
import type { Take } from '@/types/take'

/** Below this width, in unscaled points, the three buttons fit on one line only without icons. */
const MIN_WIDTH_FOR_ICONS = 340

type TakeActionCardProps = { take: Take; isFileMissing: boolean }

export function TakeActionCard({ take, isFileMissing }: TakeActionCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const goBack = useGoBack()
  const { deleteTake, removeMissingTake } = useTakeActions()
  const { width, fontScale } = useWindowDimensions()
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS

  async function handleDelete() {
    const hasSucceeded = await (isFileMissing
      ? removeMissingTake(take)
      : deleteTake(take))
    if (hasSucceeded) goBack()
  }

  if (isFileMissing) {
    return (
      <ActionCard>
        <Button
          label={t('library.actions.remove')}
          icon="trash-2"
          variant="recordTint"
          onPress={handleDelete}
        />
      </ActionCard>
    )
  }
  return (
    <ActionCard>
      <ButtonRow>
        <Button
          label={t('library.export.title')}
          icon={hasIcons ? 'share' : undefined}
          onPress={() => navigation.navigate('Export', { takeId: take.id })}
          style={styles.wide}
        />
        <Button
          label={t('library.trim.title')}
          icon={hasIcons ? 'scissors' : undefined}
          variant="brandTint"
          isDisabled={take.frameCount <= getStepFrameCount(take)}
          onPress={() => navigation.navigate('Trim', { takeId: take.id })}
          style={styles.wide}
        />
        <Button
          label={t('library.actions.delete')}
          icon="trash-2"
          variant="recordTint"
          isLabelHidden
          onPress={handleDelete}
        />
      </ButtonRow>
    </ActionCard>
  )
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
})
