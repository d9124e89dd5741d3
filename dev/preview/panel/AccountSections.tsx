import { addMinutes } from 'date-fns/addMinutes'
import { subDays } from 'date-fns/subDays'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { BillingAccountState } from '@dev/fakes/createFakeBilling'
import {
  readCachedEntitlement,
  writeCachedEntitlement,
} from '@/features/premium/entitlementCache'
import type { PreviewDevice } from '../device/PreviewDevice'
import { Buttons, Section, StateCheckbox, StateSelect } from './controls'

function describeSubscription({
  pendingProductId,
  expiresAt,
}: BillingAccountState): string {
  if (pendingProductId !== null) return 'Purchase pending'
  return expiresAt === null
    ? 'No subscription'
    : `Expiry: ${new Date(expiresAt).toLocaleString()}`
}

export function BillingSection({
  services: { billing, keyValueStorage },
  restartApp,
}: PreviewDevice): ReactNode {
  const account = useStore(billing.account)

  async function simulateOutage(dayCount: number): Promise<void> {
    billing.setState({ isReachable: false })
    const entitlement = await readCachedEntitlement(keyValueStorage)
    if (!entitlement) return
    const lastCheckedAt = subDays(new Date(), dayCount).toISOString()
    await writeCachedEntitlement(keyValueStorage, {
      ...entitlement,
      lastCheckedAt,
    })
    await restartApp()
  }

  return (
    <Section title="Store">
      <p>{describeSubscription(account)}</p>
      <Buttons
        actions={{
          'Grant Premium': billing.grantPremium,
          'Complete pending': billing.completePendingPurchase,
          'Expire now': billing.expirePremium,
          'Expire in a minute': () =>
            billing.setExpiry(addMinutes(new Date(), 1).toISOString()),
          'Unreachable for 6 days': () => simulateOutage(6),
          'Unreachable for 8 days': () => simulateOutage(8),
          'Suspend store': billing.suspendCalls,
          'Resume store': billing.clearFaults,
        }}
      />
      <StateSelect
        label="Next purchase"
        store={billing}
        field="purchaseOutcome"
        options={['purchased', 'pending', 'cancelled', 'failed']}
      />
      <StateCheckbox
        label="Store reachable"
        store={billing}
        field="isReachable"
      />
      <StateCheckbox
        label="Needs a restore"
        store={billing}
        field="requiresRestore"
      />
      <StateCheckbox
        label="Grace period"
        store={billing.account}
        field="isInGracePeriod"
      />
    </Section>
  )
}

export function SyncSection({
  services: { connectivity, cloudSync, httpTransport },
}: PreviewDevice): ReactNode {
  const { account } = useStore(cloudSync)
  return (
    <Section title="Network and cloud">
      <StateCheckbox label="Online" store={connectivity} field="isOnline" />
      <StateSelect
        label="Cloud failure"
        store={cloudSync}
        field="failure"
        options={[
          null,
          'noAccount',
          'consentRequired',
          'quotaExceeded',
          'unavailable',
        ]}
      />
      <StateSelect
        label="Server failure"
        store={httpTransport}
        field="serverFault"
        options={[null, 'unreachable', 'timeout', 401, 403, 429, 500]}
      />
      <Buttons
        actions={{
          'Switch cloud account': () =>
            account.setState(account.getInitialState()),
        }}
      />
    </Section>
  )
}
