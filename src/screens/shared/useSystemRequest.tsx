import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MessageDialog } from '@/components/MessageDialog'
import { useModal } from '@/components/useModal'
import { usePendingAction } from './usePendingAction'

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
  const { isPending, runAction } = usePendingAction(async () => {
    await onRequest().catch(() => dialog.open())
  })

  const failureDialog = (
    <MessageDialog
      modal={dialog}
      title={t('common.systemRequestFailed.title')}
      message={t('common.systemRequestFailed.message')}
    />
  )
  return { isPending, sendRequest: runAction, failureDialog }
}
