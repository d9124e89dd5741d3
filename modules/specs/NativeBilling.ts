import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type StoreProduct = {
  productId: string
  /** An ISO 8601 duration, such as `P1M`. */
  billingPeriod: string
  displayPrice: string
}

export type StorePurchase = {
  productId: string
  /** Milliseconds since the epoch. Google Play reports none. */
  expiresAtMs?: number
}

export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'failed'

/** Every promise rejects when the store is unreachable. */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not know. The order is unspecified. */
  getProducts: (productIds: ReadonlyArray<string>) => Promise<StoreProduct[]>
  purchaseProduct: (productId: string) => Promise<PurchaseStatus>
  /**
   * Lists the verified, paid subscriptions, including those in a grace period.
   * On Android it also acknowledges any that are not acknowledged yet.
   */
  getPurchases: () => Promise<StorePurchase[]>
  /** May show the App Store's sign-in prompt. No effect on Android. */
  syncPurchases: () => Promise<void>
  openSubscriptionManagement: () => Promise<void>
  /** No event is emitted before the first call. Later calls have no effect. */
  startObserving: () => void
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling')
