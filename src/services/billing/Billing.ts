import type { Unsubscribe } from '@/utils/subscriptions'

export interface Plan {
  id: string
  period: 'month' | 'year'
  /** The amount billed each period, formatted by the store. */
  displayPrice: string
}

export interface Entitlement {
  /** True when the store lists the subscription, whatever `expiresAt` is. */
  isPremium: boolean
  productId: string | null
  /** For display only: a grace period outlasts it, and Android has none. */
  expiresAt: string | null
  lastCheckedAt: string
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'failed' }

/** Every request rejects when the store is unreachable. */
export interface Billing {
  getPlans: () => Promise<Plan[]>
  purchase: (planId: string) => Promise<PurchaseResult>
  /** May show the store's sign-in prompt, so call it only from a tap. */
  restore: () => Promise<Entitlement>
  getEntitlement: () => Promise<Entitlement>
  /** Called when a purchase changes outside the app. */
  subscribeToUpdates: (listener: () => void) => Unsubscribe
  openSubscriptionManagement: () => Promise<void>
}
