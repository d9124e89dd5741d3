import { createSyncApi } from '@/api/createSyncApi'
import { checkCloudAccount } from './checkAccount'
import { createCloudClient } from './createCloudClient'
import type { SyncConnection, SyncContext } from './SyncContext'

/** Reads the sync key each time, because the cloud account can change at any moment. */
export async function openConnection(
  context: SyncContext,
  signal: AbortSignal
): Promise<SyncConnection> {
  const { services, library, queryClient } = context
  const cloud = createCloudClient(services.cloudSync, signal)
  const { syncKey, keyPrefix } = await checkCloudAccount({ cloud, library })
  const api = createSyncApi({
    queryClient,
    transport: services.httpTransport,
    syncKey,
    installId: await services.device.getInstallId(),
    signal,
  })
  return { ...context, api, cloud, keyPrefix }
}
