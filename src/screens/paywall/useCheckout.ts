import { useState } from 'react'
import type {
  PurchaseStatus,
  RestoreStatus,
} from '@/features/premium/createPremium'
import { useRuntime } from '@/runtime/RuntimeContext'

type CheckoutAction = 'purchase' | 'restore'

/** Success has no outcome here: it changes the entitlement instead. */
export type CheckoutOutcome =
  'pending' | 'cancelled' | 'purchaseFailed' | 'notFound' | 'restoreFailed'

const PURCHASE_OUTCOMES: Record<PurchaseStatus, CheckoutOutcome | null> = {
  purchased: null,
  pending: 'pending',
  cancelled: 'cancelled',
  failed: 'purchaseFailed',
}

const RESTORE_OUTCOMES: Record<RestoreStatus, CheckoutOutcome | null> = {
  restored: null,
  notFound: 'notFound',
  failed: 'restoreFailed',
}

export interface Checkout {
  activeAction: CheckoutAction | null
  outcome: CheckoutOutcome | null
  purchasePlan: (planId: string) => void
  restorePurchases: () => void
}

export function useCheckout(): Checkout {
  const { premium } = useRuntime()
  const [activeAction, setActiveAction] = useState<CheckoutAction | null>(null)
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null)

  async function runAction(
    action: CheckoutAction,
    sendRequest: () => Promise<CheckoutOutcome | null>
  ): Promise<void> {
    if (activeAction) return
    setActiveAction(action)
    setOutcome(null)
    setOutcome(await sendRequest())
    setActiveAction(null)
  }

  return {
    activeAction,
    outcome,
    purchasePlan: (planId) =>
      void runAction(
        'purchase',
        async () => PURCHASE_OUTCOMES[await premium.purchasePlan(planId)]
      ),
    restorePurchases: () =>
      void runAction(
        'restore',
        async () => RESTORE_OUTCOMES[await premium.restorePurchases()]
      ),
  }
}
