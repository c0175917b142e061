import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { HeaderBar } from '@/components/HeaderBar'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { StarIcon } from '@/components/StarIcon'
import { useTakeActions } from '@/features/takes/useTakeActions'
import { useTake, useTakes } from '@/features/takes/useTakes'
import type { StackScreenProps } from '@/navigation/types'
import { FactsSection } from './takeDetail/components/FactsSection'
import { NotesSection } from './takeDetail/components/NotesSection'
import { SampleFindings } from './takeDetail/components/SampleFindings'
import { TakeActionCard } from './takeDetail/components/TakeActionCard'
import { TakePlayer } from './takeDetail/components/TakePlayer'
import {
  TakeTextDialog,
  type TakeTextField,
} from './takeDetail/components/TakeTextDialog'
import { TakeTitle } from './takeDetail/components/TakeTitle'
import { TimelineSection } from './takeDetail/components/TimelineSection'

export function TakeDetailScreen({ route }: StackScreenProps<'TakeDetail'>) {
  const { t } = useTranslation()
  const { takeId } = route.params
  const take = useTake(takeId)
  const isFileMissing = useTakes((state) => state.missingTakeIds.has(takeId))
  const { toggleFavourite } = useTakeActions()
  const [editedField, setEditedField] = useState<TakeTextField | null>(null)
  // The take is gone while this screen closes after Remove.
  if (!take) return null

  const favouriteButton = (
    <IconButton
      accessibleName={t(
        take.favourite
          ? 'library.actions.unfavourite'
          : 'library.actions.favourite'
      )}
      onPress={() => toggleFavourite(take)}
    >
      <StarIcon isFilled={take.favourite} size={24} />
    </IconButton>
  )
  return (
    <Screen
      header={
        <HeaderBar
          title={
            <TakeTitle
              name={take.name}
              onPress={() => setEditedField('name')}
            />
          }
          action={favouriteButton}
        />
      }
      footer={<TakeActionCard take={take} isFileMissing={isFileMissing} />}
    >
      <ScrollContent>
        {isFileMissing ? (
          <Banner icon="file-x" message={t('library.detail.fileMissing')} />
        ) : (
          <TakePlayer key={take.id} take={take} />
        )}
        <TimelineSection take={take} />
        <SampleFindings take={take} />
        <FactsSection take={take} />
        <NotesSection
          notes={take.notes}
          onEdit={() => setEditedField('notes')}
        />
      </ScrollContent>
      {editedField && (
        <TakeTextDialog
          take={take}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </Screen>
  )
}
