import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { ScrollScreen } from '@/components/ScrollScreen'
import { Spinner } from '@/components/Spinner'
import { useModal } from '@/components/useModal'
import type { PauseCause } from '@/features/sync/SyncState'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AnnouncedNotice } from '@/screens/shared/AnnouncedNotice'
import { useCloudName } from '@/screens/shared/useCloudName'
import { usePendingAction } from '@/screens/shared/usePendingAction'
import { DeleteCopyDialog } from './DeleteCopyDialog'
import { FailedItemsSection } from './FailedItemsSection'
import { SyncScopeSection } from './SyncScopeSection'
import { SyncStatusCard } from './SyncStatusCard'

type DeletionResult = PauseCause | 'deleted'

function DeletionNotice({ result }: { result: DeletionResult }): ReactElement {
  const { t } = useTranslation()
  const cloudName = useCloudName()

  if (result === 'deleted')
    return (
      <AnnouncedNotice tone="success" message={t('sync.deletion.succeeded')} />
    )
  return (
    <AnnouncedNotice
      tone="danger"
      title={t('sync.deletion.failed')}
      message={t(`sync.cause.${result}`, { cloudName })}
    />
  )
}

export function CloudSyncScreen(): ReactElement {
  const { t } = useTranslation()
  const { sync } = useRuntime()
  // After an account change, the reachable copy is not the one this phone made.
  const canDeleteCopy = useStore(
    sync.store,
    (state) => state.hasSyncedCopy && state.pauseCause !== 'cloudAccountChanged'
  )
  const dialog = useModal()
  const [deletionResult, setDeletionResult] = useState<DeletionResult | null>(
    null
  )
  const deletion = usePendingAction(async () => {
    setDeletionResult(null)
    setDeletionResult((await sync.deleteSyncedCopy()) ?? 'deleted')
  })

  return (
    <>
      <ScrollScreen
        variant="stack"
        footer={deletionResult && <DeletionNotice result={deletionResult} />}
      >
        <SyncStatusCard />
        <FailedItemsSection />
        <SyncScopeSection />
        {canDeleteCopy && (
          <RowGroup>
            <ListRow
              icon="trash-2"
              color="danger"
              title={t('sync.deletion.action')}
              caption={t('sync.deletion.caption')}
              accessory={deletion.isPending && <Spinner />}
              disabled={deletion.isPending}
              onPress={() => dialog.open()}
            />
          </RowGroup>
        )}
      </ScrollScreen>
      <DeleteCopyDialog modal={dialog} onConfirm={deletion.runAction} />
    </>
  )
}
