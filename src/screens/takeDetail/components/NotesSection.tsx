import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { PressableRow } from '@/components/PressableRow'
import { Section } from '@/components/Section'
import { spacing } from '@/components/theme'
import { Typography } from '@/components/Typography'

type NotesSectionProps = { notes: string; onEdit: () => void }

export function NotesSection({ notes, onEdit }: NotesSectionProps) {
  const { t } = useTranslation()
  const hasNotes = notes.trim() !== ''
  return (
    <Section>
      <PressableRow
        role="button"
        accessibilityHint={t('library.detail.edit.notes')}
        onPress={onEdit}
      >
        <View style={styles.content}>
          <View style={styles.header}>
            <Typography variant="captionLabel" color="muted">
              {t('library.detail.notes')}
            </Typography>
            <Icon name="pencil" size={15} color="muted" />
          </View>
          <Typography color={hasNotes ? 'ink' : 'muted'}>
            {hasNotes ? notes : t('library.detail.addNotes')}
          </Typography>
        </View>
      </PressableRow>
    </Section>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})
