import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from './Button'
import { DIALOG_PADDING, ModalCard } from './ModalCard'
import { RepeatedTapBlocker } from './RepeatedTapBlocker'
import { spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'
import type { ModalState } from './useModal'

interface ConfirmDialogProps {
  modal: ModalState
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** Called once, after the dialog is dismissed, so it may navigate. */
  onConfirm: () => void
}

export function ConfirmDialog({
  modal,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()

  const actions = (
    <View style={styles.actions}>
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={modal.close}
        style={styles.action}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => modal.closeAndRun(onConfirm)}
        style={styles.action}
      />
      <RepeatedTapBlocker />
    </View>
  )

  return (
    <ModalCard modal={modal} title={title} position="center" footer={actions}>
      {message ? <ThemedText color="textMuted">{message}</ThemedText> : null}
    </ModalCard>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: DIALOG_PADDING,
    paddingBottom: DIALOG_PADDING,
  },
  action: { flexGrow: 1, minWidth: '48%' },
})
