import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MessageDialog } from '@/components/MessageDialog'
import { useModal } from '@/components/useModal'

interface SystemRequest {
  isPending: boolean
  /** Does nothing while the previous request is pending. */
  sendRequest: () => void
  /** Render it beside the control. */
  failureDialog: ReactElement
}

/** Opens a system prompt or screen, and tells the user if that fails. */
export function useSystemRequest(
  onRequest: () => Promise<unknown>
): SystemRequest {
  const { t } = useTranslation()
  const dialog = useModal()
  const [isPending, setIsPending] = useState(false)

  async function runRequest(): Promise<void> {
    if (isPending) return
    setIsPending(true)
    await onRequest().catch(() => dialog.open())
    setIsPending(false)
  }

  const failureDialog = (
    <MessageDialog
      modal={dialog}
      title={t('common.systemRequestFailed.title')}
      message={t('common.systemRequestFailed.message')}
    />
  )
  return { isPending, sendRequest: () => void runRequest(), failureDialog }
}
