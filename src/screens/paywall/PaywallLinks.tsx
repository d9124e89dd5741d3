import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { useOpenLegalPage } from '@/screens/shared/useOpenLegalPage'
import type { Checkout } from './useCheckout'

const LEGAL_PAGES = ['terms', 'privacy'] as const

export function PaywallLinks({
  checkout,
}: {
  checkout: Checkout
}): ReactElement {
  const { t } = useTranslation()
  const openLegalPage = useOpenLegalPage()

  return (
    <View style={styles.links}>
      <Button
        size="compact"
        variant="text"
        label={t('paywall.restore')}
        isLoading={checkout.activeAction === 'restore'}
        disabled={checkout.activeAction === 'purchase'}
        onPress={checkout.restorePurchases}
      />
      {LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          size="compact"
          variant="text"
          label={t(`paywall.${page}`)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
