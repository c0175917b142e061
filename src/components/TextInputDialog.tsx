import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { KeyboardTypeOptions } from 'react-native'
import { Dialog } from './Dialog'
import { TextField } from './TextField'

type TextInputDialogProps = {
  title: string
  label: string
  initialText: string
  /** Returns the message of a failure, which keeps the dialog open, or null. */
  onSubmit: (text: string) => Promise<string | null> | string | null
  onClose: () => void
  isMultiline?: boolean
  keyboardType?: KeyboardTypeOptions
}

/** Edits one text above the keyboard, and asks before discarding a change. */
export function TextInputDialog({
  title,
  label,
  initialText,
  onSubmit,
  onClose,
  isMultiline = false,
  keyboardType,
}: TextInputDialogProps) {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const [error, setError] = useState<string>()
  const [phase, setPhase] = useState<
    'editing' | 'saving' | 'confirmingDiscard'
  >('editing')

  async function handleSubmit() {
    setPhase('saving')
    const failure = text === initialText ? null : await onSubmit(text)
    if (failure === null) return onClose()
    setError(failure)
    setPhase('editing')
  }

  function handleCancel() {
    if (text === initialText) onClose()
    else setPhase('confirmingDiscard')
  }

  function handleChangeText(newText: string) {
    setText(newText)
    setError(undefined)
  }

  // Both branches render one Dialog, since iOS cannot present a modal while another is closing.
  if (phase === 'confirmingDiscard') {
    return (
      <Dialog
        title={t('common.discardChanges')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        isTopAligned
        onConfirm={onClose}
        onCancel={() => setPhase('editing')}
      />
    )
  }
  return (
    <Dialog
      title={title}
      confirmLabel={t('common.save')}
      isTopAligned
      isBusy={phase === 'saving'}
      onConfirm={handleSubmit}
      onCancel={handleCancel}
    >
      <TextField
        label={label}
        value={text}
        error={error}
        autoFocus
        multiline={isMultiline}
        selectTextOnFocus={!isMultiline}
        keyboardType={keyboardType}
        enterKeyHint={isMultiline ? 'enter' : 'done'}
        onChangeText={handleChangeText}
        onSubmitEditing={isMultiline ? undefined : handleSubmit}
      />
    </Dialog>
  )
}
