import { useTranslation } from 'react-i18next'
import { TextInputDialog } from '@/components/TextInputDialog'
import { describeError } from '@/features/describeError'
import { useStores } from '@/features/StoresContext'
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  takeNameSchema,
  takeNotesSchema,
  type Take,
} from '@/types/take'
import { countCharacters } from '@/utils/countCharacters'

const FIELD_RULES = {
  name: { schema: takeNameSchema, maxLength: MAX_NAME_LENGTH },
  notes: { schema: takeNotesSchema, maxLength: MAX_NOTES_LENGTH },
}

export type TakeTextField = keyof typeof FIELD_RULES

type TakeTextDialogProps = {
  take: Take
  field: TakeTextField
  onClose: () => void
}

export function TakeTextDialog({ take, field, onClose }: TakeTextDialogProps) {
  const { t } = useTranslation()
  const { takes } = useStores()

  async function handleSubmit(text: string): Promise<string | null> {
    const { schema, maxLength } = FIELD_RULES[field]
    const issue = schema.safeParse(text).error?.issues[0]
    if (issue?.message === 'empty') return t('library.detail.emptyName')
    if (issue)
      return t('library.detail.tooLong', {
        maxLength,
        length: countCharacters(text),
      })
    try {
      if (field === 'name') await takes.getState().renameTake(take.id, text)
      else await takes.getState().updateTake(take.id, { notes: text })
      return null
    } catch (error) {
      return t('library.changeFailed', { cause: describeError(t, error) })
    }
  }

  return (
    <TextInputDialog
      title={t(`library.detail.edit.${field}`)}
      label={t(`library.detail.${field}`)}
      initialText={take[field]}
      isMultiline={field === 'notes'}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  )
}
