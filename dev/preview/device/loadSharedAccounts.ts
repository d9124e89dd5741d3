import type { StoreApi } from 'zustand/vanilla'
import {
  createFakeBillingAccount,
  type FakeBillingAccount,
} from '@dev/fakes/createFakeBilling'
import {
  createFakeCloudAccount,
  type FakeCloudAccount,
} from '@dev/fakes/createFakeCloudSync'

/** Keeps `store` equal in every frame and tab of this origin, and across reloads. */
function bindToLocalStorage<State>(
  key: string,
  store: StoreApi<State>
): StoreApi<State> {
  function loadState(): void {
    const json = localStorage.getItem(key)
    if (json !== null) store.setState(JSON.parse(json) as State)
  }

  loadState()
  addEventListener('storage', loadState)
  store.subscribe((state) => {
    const json = JSON.stringify(state)
    if (json !== localStorage.getItem(key)) localStorage.setItem(key, json)
  })
  return store
}

export function loadSharedAccounts(): {
  billingAccount: FakeBillingAccount
  cloudAccount: FakeCloudAccount
} {
  return {
    billingAccount: bindToLocalStorage(
      'billingAccount',
      createFakeBillingAccount()
    ),
    cloudAccount: bindToLocalStorage('cloudAccount', createFakeCloudAccount()),
  }
}
