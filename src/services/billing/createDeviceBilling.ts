import { config } from '@/config'
import NativeBilling, { type StoreProduct } from '@modules/specs/NativeBilling'
import { subscribeToModuleEvent } from '@modules/subscribeToModuleEvent'
import type { Billing, Entitlement, Plan, PurchaseResult } from './Billing'

const PERIODS_BY_DURATION: Record<string, Plan['period']> = {
  P1M: 'month',
  P1Y: 'year',
}

export function createDeviceBilling(): Billing {
  return {
    getPlans,
    purchase: purchasePlan,
    restore: async () => {
      await NativeBilling.syncPurchases()
      return getEntitlement()
    },
    getEntitlement,
    subscribeToUpdates: (listener) =>
      subscribeToModuleEvent(NativeBilling, 'onPurchasesChange', listener),
    openSubscriptionManagement: () =>
      NativeBilling.openSubscriptionManagement(),
  }
}

/** Returns the plans in the order of `config.productIds`. */
async function getPlans(): Promise<Plan[]> {
  const products = await NativeBilling.getProducts(config.productIds)
  return config.productIds
    .flatMap((id) => products.filter(({ productId }) => productId === id))
    .flatMap((product) => toPlan(product) ?? [])
}

/** Returns null for a period whose renewal terms the Paywall cannot state. */
function toPlan(product: StoreProduct): Plan | null {
  const period = PERIODS_BY_DURATION[product.billingPeriod]
  if (!period) return null
  return { id: product.productId, period, displayPrice: product.displayPrice }
}

async function purchasePlan(planId: string): Promise<PurchaseResult> {
  const status = await NativeBilling.purchaseProduct(planId)
  if (status !== 'purchased') return { status }

  // The user has paid, so a failed or outdated query must not report a failure.
  const entitlement = await getEntitlement().catch(() => null)
  return entitlement?.isPremium
    ? { status, entitlement }
    : { status: 'pending' }
}

/**
 * Every product of the app grants Premium, including one that is no longer in
 * `config.productIds`, whose subscribers are still paying.
 */
async function getEntitlement(): Promise<Entitlement> {
  const [purchase] = await NativeBilling.getPurchases()
  const expiresAtMs = purchase?.expiresAtMs
  return {
    isPremium: purchase !== undefined,
    productId: purchase?.productId ?? null,
    expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
    lastCheckedAt: new Date().toISOString(),
  }
}
