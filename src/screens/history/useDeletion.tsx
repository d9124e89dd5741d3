import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useModal, type ModalController } from '@/components/useModal'
import {
  getHistoryFailure,
  type HistoryFailure,
} from '@/features/history/HistoryFailure'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AnnouncedNotice } from '@/screens/shared/AnnouncedNotice'

export type DeletionTarget = 'all' | { sessionId: string }

export interface Deletion {
  dialog: ModalController<DeletionTarget>
  /** Deletes the target that `dialog` was opened with. */
  confirmDeletion: () => void
  failureNotice: ReactElement | null
}

export function useDeletion(onDeleted?: () => void): Deletion {
  const { t } = useTranslation()
  const { history } = useRuntime()
  const dialog = useModal<DeletionTarget>()
  const [failure, setFailure] = useState<HistoryFailure | null>(null)

  function confirmDeletion(): void {
    const target = dialog.value
    if (!target) return

    setFailure(null)
    const result =
      target === 'all'
        ? history.deleteAllSessions()
        : history.deleteSession(target.sessionId)
    result.then(onDeleted, (error: unknown) =>
      setFailure(getHistoryFailure(error))
    )
  }

  const failureNotice = failure && (
    <AnnouncedNotice
      tone="danger"
      message={t(`history.deleteFailure.${failure}`)}
      onDismiss={() => setFailure(null)}
    />
  )
  return { dialog, confirmDeletion, failureNotice }
}
