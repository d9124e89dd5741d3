import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import type { ModalController } from '@/components/useModal'
import { getItemTitle } from '@/features/library/itemProperties'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { useRuntime } from '@/runtime/RuntimeContext'

interface DeleteItemDialogProps {
  modal: ModalController<LibraryItem>
  /** Runs the confirmed deletion and reports its failure. */
  runDeletion: (deleteItem: () => Promise<void>) => Promise<unknown>
}

export function DeleteItemDialog({
  modal,
  runDeletion,
}: DeleteItemDialogProps): ReactElement | null {
  const { t } = useTranslation()
  const { library, sync } = useRuntime()
  const isSyncEnabled = useStore(sync.store, (state) => state.isEnabled)
  const item = modal.value
  if (!item) return null

  return (
    <ConfirmDialog
      modal={modal}
      title={t('library.deleteDialog.title', { title: getItemTitle(item) })}
      message={t(
        `library.deleteDialog.${isSyncEnabled ? 'syncedMessage' : 'message'}`
      )}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => void runDeletion(() => library.deleteItem(item.id))}
    />
  )
}
