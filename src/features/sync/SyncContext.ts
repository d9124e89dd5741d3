import type { QueryClient } from '@tanstack/react-query'
import type { SyncApi } from '@/api/createSyncApi'
import type { Calls } from '@/features/calls/createCalls'
import type { Library } from '@/features/library/createLibrary'
import type { Premium } from '@/features/premium/createPremium'
import type { Settings } from '@/features/settings/createSettings'
import type { Services } from '@/services/Services'
import type { CloudClient } from './createCloudClient'
import type { FailedTransfers } from './FailedTransfer'

export interface SyncDependencies {
  services: Services
  settings: Settings
  premium: Premium
  library: Library
  calls: Pick<Calls, 'store'>
}

/** What every cycle of a running app shares. */
export interface SyncContext extends SyncDependencies {
  queryClient: QueryClient
  failedTransfers: FailedTransfers
}

/** The clients of one cycle, bound to the sync key that it checked. */
export interface SyncConnection extends SyncContext {
  api: SyncApi
  cloud: CloudClient
  keyPrefix: string
}

/** A connection after its first pull. It writes only to the account that it pulled. */
export interface LinkedConnection extends SyncConnection {
  syncAccountId: string
}
