import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Logo } from '@/components/Logo'
import { ScrollScreen } from '@/components/ScrollScreen'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'
import { useIsPremium } from '@/screens/shared/useIsPremium'
import { BenefitList } from './BenefitList'
import { PlanOffer } from './PlanOffer'
import { useCheckout } from './useCheckout'
import { useCloseOnUpgrade } from './useCloseOnUpgrade'

/** A shorter window needs the space to keep Purchase in view. */
const MIN_HEIGHT_FOR_LOGO = 780
const MIN_HEIGHT_FOR_REGULAR_LAYOUT = 700

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation()
  const { billing } = useRuntime().services
  const { height } = useWindowDimensions()
  const checkout = useCheckout()
  const isCompact = height < MIN_HEIGHT_FOR_REGULAR_LAYOUT
  // The outcome notice takes the logo's space, so the buttons do not move.
  const hasLogo = height >= MIN_HEIGHT_FOR_LOGO && checkout.outcome === null
  const isClosing = useCloseOnUpgrade()
  const isAlreadyPremium = useIsPremium() && !isClosing

  return (
    <ScrollScreen variant="stack" contentStyle={styles.content}>
      <View style={styles.header}>
        {hasLogo && <Logo size={64} />}
        <ThemedText role="heading" variant="display" align="center">
          {t(isAlreadyPremium ? 'paywall.active.title' : 'paywall.title')}
        </ThemedText>
        {!isCompact && (
          <ThemedText color="textMuted" align="center">
            {t(
              isAlreadyPremium ? 'paywall.active.subtitle' : 'paywall.subtitle'
            )}
          </ThemedText>
        )}
      </View>
      <BenefitList isCompact={isCompact} />
      {isAlreadyPremium ? (
        <SystemRequestButton
          variant="tinted"
          label={t('paywall.active.manage')}
          onRequest={billing.openSubscriptionManagement}
        />
      ) : (
        <PlanOffer checkout={checkout} />
      )}
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  header: { alignItems: 'center', gap: spacing.xs },
})
