import { addMonths } from 'date-fns/addMonths'
import { isFuture } from 'date-fns/isFuture'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  Billing,
  Entitlement,
  Plan,
  PurchaseResult,
} from '@/services/billing/Billing'
import { createEmitter } from '@/utils/subscriptions'
import { createFakeConnectivity } from './createFakeConnectivity'
import { createFakeDevice } from './createFakeDevice'
import { createFaultInjector, type FaultControls } from './createFaultInjector'

export const YEARLY_PLAN: Plan = {
  id: 'app.sayline.premium.yearly',
  period: 'year',
  displayPrice: '$39.99',
}
export const MONTHLY_PLAN: Plan = {
  id: 'app.sayline.premium.monthly',
  period: 'month',
  displayPrice: '$4.99',
}

export interface BillingAccountState {
  productId: string | null
  expiresAt: string | null
  isInGracePeriod: boolean
  pendingProductId: string | null
}

/** The user's store account. Devices that share it share the subscription. */
export type FakeBillingAccount = StoreApi<BillingAccountState>

export function createFakeBillingAccount(): FakeBillingAccount {
  return createStore<BillingAccountState>(() => ({
    productId: null,
    expiresAt: null,
    isInGracePeriod: false,
    pendingProductId: null,
  }))
}

export interface BillingState {
  purchaseOutcome: PurchaseResult['status']
  isReachable: boolean
  /** True while this device lists the subscription only after `restore`. */
  requiresRestore: boolean
}

type BillingOperation = 'getPlans' | 'purchase' | 'restore' | 'getEntitlement'

/** The controls notify the app; `account.setState` does not. */
export interface FakeBilling
  extends Billing, StoreApi<BillingState>, FaultControls<BillingOperation> {
  account: FakeBillingAccount
  grantPremium: (planId?: string) => void
  expirePremium: () => void
  setExpiry: (expiresAt: string) => void
  completePendingPurchase: () => void
  emitUpdate: () => void
}

export function createFakeBilling({
  account = createFakeBillingAccount(),
  device = createFakeDevice(),
  connectivity = createFakeConnectivity(),
} = {}): FakeBilling {
  const updates = createEmitter()
  const { faultControls, runOperation } =
    createFaultInjector<BillingOperation>()
  const store = createStore<BillingState>(() => ({
    purchaseOutcome: 'purchased',
    isReachable: true,
    requiresRestore: false,
  }))

  function sendRequest<Result>(
    operation: BillingOperation,
    action: () => Result
  ): Promise<Result> {
    return runOperation(operation, () => {
      if (!store.getState().isReachable || !connectivity.getState().isOnline) {
        throw new Error(`${operation} failed: the store is unreachable`)
      }
      return action()
    })
  }

  function readEntitlement(): Entitlement {
    const { productId, expiresAt, isInGracePeriod } = account.getState()
    const isActive =
      expiresAt !== null && (isFuture(expiresAt) || isInGracePeriod)
    const isPremium =
      productId !== null && isActive && !store.getState().requiresRestore
    return {
      isPremium,
      productId: isPremium ? productId : null,
      expiresAt: isPremium && device.platform === 'ios' ? expiresAt : null,
      lastCheckedAt: new Date().toISOString(),
    }
  }

  function activateSubscription(productId: string): void {
    const monthCount = productId === MONTHLY_PLAN.id ? 1 : 12
    const expiresAt = addMonths(new Date(), monthCount).toISOString()
    account.setState({ productId, expiresAt, pendingProductId: null })
  }

  function purchasePlan(planId: string): PurchaseResult {
    const status = store.getState().purchaseOutcome
    if (status === 'pending') account.setState({ pendingProductId: planId })
    if (status !== 'purchased') return { status }
    activateSubscription(planId)
    return { status, entitlement: restoreEntitlement() }
  }

  function restoreEntitlement(): Entitlement {
    store.setState({ requiresRestore: false })
    return readEntitlement()
  }

  function grantPremium(planId = YEARLY_PLAN.id): void {
    activateSubscription(planId)
    updates.emit()
  }

  function setExpiry(expiresAt: string): void {
    account.setState({ expiresAt })
    updates.emit()
  }

  return {
    ...store,
    ...faultControls,
    account,
    getPlans: () => sendRequest('getPlans', () => [YEARLY_PLAN, MONTHLY_PLAN]),
    purchase: (planId) => sendRequest('purchase', () => purchasePlan(planId)),
    restore: () => sendRequest('restore', restoreEntitlement),
    getEntitlement: () => sendRequest('getEntitlement', readEntitlement),
    subscribeToUpdates: updates.subscribe,
    openSubscriptionManagement: () =>
      device.openSystemScreen('subscriptionManagement'),
    grantPremium,
    expirePremium: () => setExpiry(new Date().toISOString()),
    setExpiry,
    completePendingPurchase: () => {
      const { pendingProductId } = account.getState()
      if (pendingProductId !== null) grantPremium(pendingProductId)
    },
    emitUpdate: updates.emit,
  }
}
