import { useTranslation } from 'react-i18next'
import type { PauseCause } from '@/features/sync/SyncState'
import { useRuntime } from '@/runtime/RuntimeContext'
import {
  usePendingAction,
  type PendingAction,
} from '@/screens/shared/usePendingAction'

/** The tap that starts a cycle. It first asks for cloud access when that is the cause. */
export function useSyncAction(
  pauseCause: PauseCause | null
): PendingAction & { label: string } {
  const { t } = useTranslation()
  const { sync } = useRuntime()
  const needsCloudAccess =
    pauseCause === 'cloudAccessRequired' || pauseCause === 'noCloudAccount'
  const action = usePendingAction(
    needsCloudAccess ? sync.enableSync : sync.syncNow
  )

  if (pauseCause === 'cloudAccessRequired')
    return { ...action, label: t('sync.paused.allow') }
  return { ...action, label: t(pauseCause ? 'common.retry' : 'sync.syncNow') }
}
