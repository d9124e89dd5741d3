import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Logo } from '@/components/Logo'
import { ScrollScreen } from '@/components/ScrollScreen'
import { spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'
import { useIsPremium } from '@/screens/shared/useIsPremium'
import { BenefitList } from './BenefitList'
import { PlanOffer } from './PlanOffer'
import { useCloseOnUpgrade } from './useCloseOnUpgrade'

/** A shorter window needs the logo's space for the plans. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 780

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation()
  const { billing } = useRuntime().services
  const { height } = useWindowDimensions()
  const isClosing = useCloseOnUpgrade()
  const isAlreadyPremium = useIsPremium() && !isClosing

  return (
    <ScrollScreen variant="stack" contentStyle={styles.content}>
      <View style={styles.header}>
        {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && <Logo size={64} />}
        <AppText role="heading" variant="display" align="center">
          {t(isAlreadyPremium ? 'paywall.active.title' : 'paywall.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t(isAlreadyPremium ? 'paywall.active.subtitle' : 'paywall.subtitle')}
        </AppText>
      </View>
      <BenefitList />
      {isAlreadyPremium ? (
        <SystemRequestButton
          variant="tinted"
          label={t('paywall.active.manage')}
          onRequest={billing.openSubscriptionManagement}
        />
      ) : (
        <PlanOffer />
      )}
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  header: { alignItems: 'center', gap: spacing.xs },
})
