import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { SkeletonRows } from '@/components/SkeletonRows'
import { spacing } from '@/components/theme/tokens'
import { AnnouncedNotice } from '@/screens/shared/AnnouncedNotice'
import { usePlans } from '@/screens/shared/usePlans'
import { PaywallLinks } from './PaywallLinks'
import { PlanCard } from './PlanCard'
import { RenewalTerms } from './RenewalTerms'
import type { Checkout } from './useCheckout'

const OUTCOME_NOTICE_PROPS = {
  pending: { tone: 'info', icon: 'clock' },
  cancelled: { tone: 'info' },
  purchaseFailed: { tone: 'danger' },
  notFound: { tone: 'warning' },
  restoreFailed: { tone: 'danger' },
} as const

export function PlanOffer({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation()
  const { plans, reloadPlans } = usePlans()
  const { activeAction, outcome } = checkout
  const [selectedPlanId, setSelectedPlanId] = useState<string>()
  const selectedPlan =
    plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0]

  return (
    <View style={styles.column}>
      {plans === null && <SkeletonRows rowCount={2} />}
      {plans?.length === 0 && (
        <AnnouncedNotice
          tone="warning"
          title={t('paywall.storeUnavailable.title')}
          message={t('paywall.storeUnavailable.message')}
          action={{ label: t('common.retry'), onPress: reloadPlans }}
        />
      )}
      {selectedPlan && (
        <View
          role="radiogroup"
          aria-label={t('paywall.plans.label')}
          style={styles.column}
        >
          {plans?.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              disabled={activeAction !== null}
              onPress={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </View>
      )}
      {outcome && (
        <AnnouncedNotice
          {...OUTCOME_NOTICE_PROPS[outcome]}
          message={t(`paywall.outcomes.${outcome}`)}
        />
      )}
      <Button
        label={t('paywall.purchase')}
        isLoading={activeAction === 'purchase'}
        disabled={!selectedPlan || activeAction === 'restore'}
        onPress={() => selectedPlan && checkout.purchasePlan(selectedPlan.id)}
      />
      <View>
        {selectedPlan && <RenewalTerms plan={selectedPlan} />}
        <PaywallLinks checkout={checkout} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
})
