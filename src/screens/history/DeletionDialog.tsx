import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Deletion } from './useDeletion'

interface DeletionDialogProps {
  deletion: Deletion
}

export function DeletionDialog({
  deletion: { dialog, confirmDeletion },
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation()
  const target = dialog.value ?? 'all'
  const scope = target === 'all' ? 'deleteAll' : 'deleteOne'
  const includesCurrentCall = useStore(useRuntime().calls.store, (state) => {
    const session = state.session ?? state.call?.session
    if (!session) return false
    return target === 'all' || target.sessionId === session.id
  })
  const message = t(`history.${scope}.message`)

  return (
    <ConfirmDialog
      modal={dialog}
      title={t(`history.${scope}.title`)}
      message={
        includesCurrentCall
          ? `${message} ${t('history.currentCallWarning')}`
          : message
      }
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
    />
  )
}
