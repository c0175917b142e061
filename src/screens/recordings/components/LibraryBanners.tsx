import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme'
import { useTakes } from '@/features/takes/useTakes'
import { RecoveryBanner } from './RecoveryBanner'
import { SkippedFilesBanner } from './SkippedFilesBanner'

export function LibraryBanners() {
  const { t } = useTranslation()
  const hasLoadFailed = useTakes((state) => state.loadStatus === 'failed')
  const refreshTakes = useTakes((state) => state.refreshTakes)
  return (
    <View style={styles.banners}>
      {hasLoadFailed && (
        <Banner
          message={t('library.list.loadFailed')}
          actions={
            <Button
              label={t('common.tryAgain')}
              isCompact
              onPress={refreshTakes}
            />
          }
        />
      )}
      <RecoveryBanner />
      <SkippedFilesBanner />
    </View>
  )
}

const styles = StyleSheet.create({
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
})
