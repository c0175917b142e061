import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native'
import { Button } from './Button'
import { ButtonRow, halfWidthStyle } from './ButtonRow'
import { createThemedStyles, radii, spacing } from './theme'
import { Typography } from './Typography'

type DialogProps = {
  title: string
  confirmLabel: string
  onConfirm: () => void
  onCancel: () => void
  message?: string
  cancelLabel?: string
  children?: ReactNode
  isDestructive?: boolean
  isBusy?: boolean
}

/** Visible while mounted. */
export function Dialog({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  message,
  cancelLabel,
  children,
  isDestructive = false,
  isBusy = false,
}: DialogProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View onAccessibilityEscape={onCancel} style={styles.card}>
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            {message !== undefined && (
              <Typography color="muted">{message}</Typography>
            )}
            {children}
            <ButtonRow>
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="neutralOutline"
                isCompact
                onPress={onCancel}
                style={halfWidthStyle}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'record' : 'brand'}
                isCompact
                isBusy={isBusy}
                onPress={onConfirm}
                style={halfWidthStyle}
              />
            </ButtonRow>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xl,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.group,
    backgroundColor: colors.canvas,
  },
}))
