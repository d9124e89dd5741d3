import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/Button'
import { MessageDialog } from '@/components/MessageDialog'
import { useModal } from '@/components/useModal'

interface SystemRequestButtonProps extends Omit<ButtonProps, 'onPress'> {
  onRequest: () => Promise<unknown>
}

/** Opens a system prompt or screen, and tells the user if that fails. */
export function SystemRequestButton({
  onRequest,
  ...buttonProps
}: SystemRequestButtonProps): ReactElement {
  const { t } = useTranslation()
  const failureDialog = useModal()
  const [isPending, setIsPending] = useState(false)

  async function sendRequest(): Promise<void> {
    setIsPending(true)
    await onRequest().catch(() => failureDialog.open())
    setIsPending(false)
  }

  return (
    <>
      <Button
        {...buttonProps}
        isLoading={isPending}
        onPress={() => void sendRequest()}
      />
      <MessageDialog
        modal={failureDialog}
        title={t('common.systemRequestFailed.title')}
        message={t('common.systemRequestFailed.message')}
      />
    </>
  )
}
