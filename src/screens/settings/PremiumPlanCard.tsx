import { format } from 'date-fns/format'
import { isFuture } from 'date-fns/isFuture'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { getDateLocale } from '@/i18n/formatDate'
import { useRuntime } from '@/runtime/RuntimeContext'
import { usePlans } from '@/screens/shared/usePlans'
import { PlanHeader } from './PlanHeader'

export function PremiumPlanCard(): ReactElement {
  const { t, i18n } = useTranslation()
  const { premium } = useRuntime()
  const entitlement = useStore(premium.store, (state) => state.entitlement)
  const plan = usePlans().plans?.find(({ id }) => id === entitlement?.productId)
  const expiresAt = entitlement?.expiresAt ?? null
  const locale = getDateLocale(i18n.language)

  return (
    <Card>
      <PlanHeader
        title={t('paywall.title')}
        caption={t(`settings.plan.${plan?.period ?? 'active'}`)}
      >
        <Icon name="badge-check" color="accentText" />
      </PlanHeader>
      {/* During a grace period, `expiresAt` is in the past. */}
      {expiresAt !== null && isFuture(expiresAt) && (
        <ThemedText variant="caption" color="textMuted">
          {t('settings.plan.periodEnd', {
            date: format(expiresAt, 'PPP', { locale }),
          })}
        </ThemedText>
      )}
    </Card>
  )
}
