import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import type { IconName } from '@/components/Icon'
import { IconCircle } from '@/components/IconCircle'
import { spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import {
  useIsPersonalVoiceSupported,
  useVoicesState,
} from '@/screens/voices/useVoicesState'

/** Omits each benefit that this device or this build cannot deliver. */
export function BenefitList(): ReactElement {
  const { t } = useTranslation()
  const canSync = useRuntime().services.httpTransport.isConfigured
  const hasEngine = useVoicesState('hasEngine')
  const voicesKey = useIsPersonalVoiceSupported()
    ? 'personalAndPremiumVoices'
    : 'premiumVoices'

  return (
    <View style={styles.list}>
      <Benefit icon="infinity" text={t('paywall.benefits.unlimited')} />
      {hasEngine && (
        <Benefit icon="audio-lines" text={t(`paywall.benefits.${voicesKey}`)} />
      )}
      <Benefit icon="zap" text={t('paywall.benefits.automation')} />
      {canSync ? (
        <Benefit icon="cloud" text={t('paywall.benefits.historyAndSync')} />
      ) : (
        <Benefit icon="history" text={t('paywall.benefits.history')} />
      )}
    </View>
  )
}

interface BenefitProps {
  icon: IconName
  text: string
}

function Benefit({ icon, text }: BenefitProps): ReactElement {
  return (
    <View style={styles.benefit}>
      <IconCircle icon={icon} size={34} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, alignSelf: 'center', maxWidth: '100%', gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
})
