import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import licences from '@/assets/licences.json'
import { HeaderBar } from '@/components/HeaderBar'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'
import { version } from '../../package.json'
import { LicenceSection } from './about/components/LicenceSection'

export function AboutScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<HeaderBar title={t('settings.about')} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <Logo size={64} />
          <Typography variant="pageTitle">{t('common.appName')}</Typography>
          <Typography variant="caption" color="muted">
            {t('settings.version', { version })}
          </Typography>
          <Typography color="muted" isCentered>
            {t('settings.tagline')}
          </Typography>
        </View>
        <Typography role="heading" variant="title">
          {t('settings.licences')}
        </Typography>
        <Typography color="muted">{t('settings.ffmpegNotice')}</Typography>
        {licences.map((licence) => (
          <LicenceSection key={licence.name} licence={licence} />
        ))}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
})
