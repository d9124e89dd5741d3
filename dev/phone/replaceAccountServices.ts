import type { StoreApi } from 'zustand/vanilla'
import { createFakeBilling } from '@dev/fakes/createFakeBilling'
import { createFakeCloudSync } from '@dev/fakes/createFakeCloudSync'
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage'
import type { Services } from '@/services/Services'

async function persistAccount<State>(
  storage: KeyValueStorage,
  key: string,
  account: StoreApi<State>
): Promise<void> {
  const json = await storage.getItem(key)
  if (json !== null) account.setState(JSON.parse(json) as State)
  account.subscribe((state) => void storage.setItem(key, JSON.stringify(state)))
}

/** Replaces `Billing` and `CloudSync` with fakes whose accounts survive a restart. */
export async function replaceAccountServices(
  services: Services
): Promise<Services> {
  const billing = createFakeBilling()
  const cloudSync = createFakeCloudSync()
  const { keyValueStorage } = services
  await Promise.all([
    persistAccount(keyValueStorage, 'dev:billingAccount', billing.account),
    persistAccount(
      keyValueStorage,
      'dev:cloudAccount',
      cloudSync.getState().account
    ),
  ])
  return { ...services, billing, cloudSync }
}
