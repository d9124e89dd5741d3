import { useEffect, useState } from 'react'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Plan } from '@/services/billing/Billing'

interface PlansRequest {
  /** Null while loading. Empty if the store is unreachable or sells no plan. */
  plans: Plan[] | null
  reloadPlans: () => void
}

export function usePlans(): PlansRequest {
  const { billing } = useRuntime().services
  const [plans, setPlans] = useState<Plan[] | null>(null)

  useEffect(() => {
    if (plans === null) billing.getPlans().then(setPlans, () => setPlans([]))
  }, [billing, plans])

  return { plans, reloadPlans: () => setPlans(null) }
}
