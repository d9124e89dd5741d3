import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ThemedText } from '@/components/ThemedText'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Plan } from '@/services/billing/Billing'

/** Store review requires these terms beside the purchase button. */
export function RenewalTerms({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation()
  const { platform } = useRuntime().services.device
  const sentences = [
    t(`paywall.plans.${plan.period}.terms`, { price: plan.displayPrice }),
    t(`paywall.cancellation.${platform}`),
    t('paywall.freeUse'),
  ]

  return (
    <ThemedText variant="caption" color="textMuted" align="center">
      {sentences.join(' ')}
    </ThemedText>
  )
}
