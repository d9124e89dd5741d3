import { createStore, type StoreApi } from 'zustand/vanilla'
import {
  CloudSyncError,
  type CloudFailure,
  type CloudSync,
} from '@/services/cloud-sync/CloudSync'
import { createFakeConnectivity } from './createFakeConnectivity'
import { createFaultInjector, type FaultControls } from './createFaultInjector'

export interface CloudAccountState {
  syncKey: string | null
  settingsDocument: string | null
}

/** The user's iCloud or Google account. Pass one to several devices. */
export type FakeCloudAccount = StoreApi<CloudAccountState>

export function createFakeCloudAccount(): FakeCloudAccount {
  return createStore<CloudAccountState>(() => ({
    syncKey: null,
    settingsDocument: null,
  }))
}

export interface CloudSyncState {
  /** Fails every request. `requestAccess` clears `consentRequired`. */
  failure: CloudFailure | null
  /** Replace it to simulate signing in to another account. */
  account: FakeCloudAccount
}

export type FakeCloudSync = CloudSync &
  StoreApi<CloudSyncState> &
  FaultControls<keyof CloudSync>

export function createFakeCloudSync({
  account: initialAccount = createFakeCloudAccount(),
  connectivity = createFakeConnectivity(),
} = {}): FakeCloudSync {
  const { faultControls, runOperation } = createFaultInjector<keyof CloudSync>(
    new CloudSyncError('unavailable')
  )
  const store = createStore<CloudSyncState>(() => ({
    failure: null,
    account: initialAccount,
  }))

  function sendRequest<Result>(
    operation: keyof CloudSync,
    action: (account: FakeCloudAccount) => Result
  ): Promise<Result> {
    return runOperation(operation, () => {
      const { failure, account } = store.getState()
      if (failure !== null) throw new CloudSyncError(failure)
      if (!connectivity.getState().isOnline)
        throw new CloudSyncError('unavailable')
      return action(account)
    })
  }

  return {
    ...store,
    ...faultControls,
    requestAccess: () => {
      if (store.getState().failure === 'consentRequired') {
        store.setState({ failure: null })
      }
      return sendRequest('requestAccess', () => undefined)
    },
    getOrCreateSyncKey: (candidateKey) =>
      sendRequest('getOrCreateSyncKey', (account) => {
        const { syncKey } = account.getState()
        if (syncKey === null) account.setState({ syncKey: candidateKey })
        return syncKey ?? candidateKey
      }),
    readSettingsDocument: () =>
      sendRequest(
        'readSettingsDocument',
        (account) => account.getState().settingsDocument
      ),
    writeSettingsDocument: (settingsDocument) =>
      sendRequest('writeSettingsDocument', (account) =>
        account.setState({ settingsDocument })
      ),
  }
}
