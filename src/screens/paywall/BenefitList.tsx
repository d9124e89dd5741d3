import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { IconName } from '@/components/Icon'
import { IconCircle } from '@/components/IconCircle'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useRuntime } from '@/runtime/RuntimeContext'
import {
  useIsPersonalVoiceSupported,
  useVoicesState,
} from '@/screens/shared/useVoicesState'

interface Benefit {
  icon: IconName
  text: string
}

/** Omits each benefit that this device or this build cannot deliver. */
function useBenefits(): Benefit[] {
  const { t } = useTranslation()
  const canSync = useRuntime().services.httpTransport.isConfigured
  const hasEngine = useVoicesState('hasEngine')
  const voicesKey = useIsPersonalVoiceSupported()
    ? 'personalAndPremiumVoices'
    : 'premiumVoices'

  const benefits: (Benefit | false)[] = [
    { icon: 'infinity', text: t('paywall.benefits.unlimited') },
    hasEngine && {
      icon: 'audio-lines',
      text: t(`paywall.benefits.${voicesKey}`),
    },
    { icon: 'zap', text: t('paywall.benefits.automation') },
    canSync
      ? { icon: 'cloud', text: t('paywall.benefits.historyAndSync') }
      : { icon: 'history', text: t('paywall.benefits.history') },
  ]
  return benefits.filter((benefit) => benefit !== false)
}

export function BenefitList({
  isCompact,
}: {
  isCompact: boolean
}): ReactElement {
  const benefits = useBenefits()

  return (
    <View style={[styles.list, isCompact && styles.compactList]}>
      {benefits.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <IconCircle icon={icon} size={isCompact ? 26 : 34} />
          <ThemedText
            variant={isCompact ? 'callout' : 'body'}
            style={styles.text}
          >
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, alignSelf: 'center', maxWidth: '100%', gap: 10 },
  compactList: { gap: spacing.xxs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
})
