import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import type { ModalState } from '@/components/useModal'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCloudName } from '@/screens/shared/useCloudName'

interface DeleteCopyDialogProps {
  modal: ModalState
  onConfirm: () => void
}

export function DeleteCopyDialog({
  modal,
  onConfirm,
}: DeleteCopyDialogProps): ReactElement {
  const { t } = useTranslation()
  const { library } = useRuntime()
  const cloudName = useCloudName()
  const unavailableCount = useStore(
    library.store,
    ({ recordings }) =>
      recordings.filter(({ mediaState }) => mediaState !== 'available').length
  )
  const paragraphs = [
    t('sync.deletion.message', { cloudName }),
    unavailableCount > 0 &&
      t('sync.deletion.audioLoss', { count: unavailableCount }),
  ]

  return (
    <ConfirmDialog
      modal={modal}
      title={t('sync.deletion.title')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={onConfirm}
    />
  )
}
