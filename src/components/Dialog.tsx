import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from './Button'
import { ButtonRow, halfWidthStyle } from './ButtonRow'
import { MaxFontScaleContext } from './FontScaleLimit'
import { createThemedStyles, MAX_FONT_SCALE, radii, spacing } from './theme'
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
  /** Keeps the card clear of the keyboard, and still while the keyboard opens. */
  isTopAligned?: boolean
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
  isTopAligned = false,
}: DialogProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.xl,
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      {/* A dialog scrolls, so its text scales fully even when a footer opens it. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              safeAreaPadding,
              isTopAligned && styles.topAligned,
            ]}
          >
            <View
              // If flattened, the card is no ancestor of its content and never gets the escape gesture.
              collapsable={false}
              onAccessibilityEscape={onCancel}
              style={styles.card}
            >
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
      </MaxFontScaleContext>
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
  },
  topAligned: { justifyContent: 'flex-start' },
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
