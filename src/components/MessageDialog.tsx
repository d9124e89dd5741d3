import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from './Button'
import { ModalCard } from './ModalCard'
import { spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'
import type { ModalState } from './useModal'

interface MessageDialogProps {
  modal: ModalState
  title: string
  message: string
}

export function MessageDialog({
  modal,
  title,
  message,
}: MessageDialogProps): ReactElement {
  const { t } = useTranslation()

  return (
    <ModalCard modal={modal} title={title} position="center">
      <ThemedText color="textMuted">{message}</ThemedText>
      <Button
        label={t('common.ok')}
        onPress={modal.close}
        style={styles.button}
      />
    </ModalCard>
  )
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
})
