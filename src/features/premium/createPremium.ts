import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Entitlement, PurchaseResult } from '@/services/billing/Billing'
import type { Services } from '@/services/Services'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import {
  isEntitlementValid,
  readCachedEntitlement,
  writeCachedEntitlement,
} from './entitlementCache'

export interface PremiumState {
  isPremium: boolean
  entitlement: Entitlement | null
  /** True from a change of the free plan to Premium until the user is told. */
  isUpgradeUnconfirmed: boolean
}

export type PurchaseStatus = PurchaseResult['status']
export type RestoreStatus = 'restored' | 'notFound' | 'failed'

export interface Premium {
  store: StoreApi<PremiumState>
  /** Never rejects: an unreadable cache counts as absent. */
  loadCachedEntitlement: () => Promise<void>
  purchasePlan: (planId: string) => Promise<PurchaseStatus>
  restorePurchases: () => Promise<RestoreStatus>
  markUpgradeConfirmed: () => void
  /** Refreshes the entitlement now, on foreground and on store updates. */
  start: () => Unsubscribe
}

export function createPremium({
  appLifecycle,
  billing,
  keyValueStorage,
}: Pick<Services, 'appLifecycle' | 'billing' | 'keyValueStorage'>): Premium {
  const store = createStore<PremiumState>(() => ({
    isPremium: false,
    entitlement: null,
    isUpgradeUnconfirmed: false,
  }))
  let latestRequestId = 0

  function applyEntitlement(entitlement: Entitlement | null): void {
    store.setState({
      entitlement,
      isPremium: isEntitlementValid(entitlement, Date.now()),
    })
  }

  function saveEntitlement(entitlement: Entitlement): void {
    // A refresh that started before a purchase must not revoke it.
    latestRequestId += 1
    if (store.getState().entitlement?.isPremium === false) {
      store.setState({ isUpgradeUnconfirmed: entitlement.isPremium })
    }
    applyEntitlement(entitlement)
    // The next refresh writes the cache again.
    writeCachedEntitlement(keyValueStorage, entitlement).catch(() => undefined)
  }

  async function refreshEntitlement(): Promise<void> {
    const requestId = ++latestRequestId
    try {
      const entitlement = await billing.getEntitlement()
      if (requestId === latestRequestId) saveEntitlement(entitlement)
    } catch {
      // The cached value may have expired since it was applied.
      applyEntitlement(store.getState().entitlement)
    }
  }

  return {
    store,
    loadCachedEntitlement: async () => {
      const cachedEntitlement = await readCachedEntitlement(
        keyValueStorage
      ).catch(() => null)
      applyEntitlement(store.getState().entitlement ?? cachedEntitlement)
    },
    purchasePlan: async (planId) => {
      const result = await billing.purchase(planId).catch(() => null)
      if (result?.status === 'purchased') saveEntitlement(result.entitlement)
      return result?.status ?? 'failed'
    },
    restorePurchases: async () => {
      const entitlement = await billing.restore().catch(() => null)
      if (!entitlement) return 'failed'
      saveEntitlement(entitlement)
      return entitlement.isPremium ? 'restored' : 'notFound'
    },
    markUpgradeConfirmed: () => store.setState({ isUpgradeUnconfirmed: false }),
    start: () => {
      const requestRefresh = (): void => void refreshEntitlement()
      requestRefresh()
      return combineSubscriptions(
        appLifecycle.subscribeToForeground(requestRefresh),
        billing.subscribeToUpdates(requestRefresh)
      )
    },
  }
}
