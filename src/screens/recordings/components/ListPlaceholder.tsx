import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useColors } from '@/components/theme'
import { useTakes } from '@/features/takes/useTakes'

type ListPlaceholderProps = {
  hasTakes: boolean
  hasQuery: boolean
  onShowAll: () => void
}

export function ListPlaceholder({
  hasTakes,
  hasQuery,
  onShowAll,
}: ListPlaceholderProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const loadStatus = useTakes((state) => state.loadStatus)

  if (hasTakes) {
    const cause = hasQuery ? 'noResults' : 'noFavourites'
    // The wrapper keeps the message at the top of the list, above the keyboard.
    return (
      <View>
        <EmptyState
          icon={hasQuery ? 'search' : 'star'}
          title={t(`library.list.${cause}.title`)}
          message={t(`library.list.${cause}.message`)}
          action={
            <Button
              label={t('library.list.showAll')}
              variant="brandTint"
              isCompact
              onPress={onShowAll}
            />
          }
        />
      </View>
    )
  }
  if (loadStatus === 'loading') {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('library.list.loading')}
        color={colors.brand}
        style={styles.spinner}
      />
    )
  }
  // LibraryBanners reports the failure, and the library may not be empty.
  if (loadStatus === 'failed') return null
  return (
    <EmptyState
      icon="mic"
      title={t('library.list.empty.title')}
      message={t('library.list.empty.message')}
    />
  )
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
})
