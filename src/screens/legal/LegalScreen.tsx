import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ScrollScreen } from '@/components/ScrollScreen'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { config } from '@/config'
import type { StackScreenProps } from '@/navigation/types'
import { useProviderNames } from '@/screens/shared/useProviderNames'

const SECTION_KEYS = {
  privacy: [
    'privacy.typing',
    'privacy.calls',
    'privacy.sync',
    'privacy.backups',
    'privacy.crashReports',
    'privacy.purchases',
    'privacy.deletion',
  ],
  terms: [
    'terms.emergencies',
    'terms.content',
    'terms.subscription',
    'terms.expiry',
    'terms.warranty',
    'terms.licenses',
  ],
} as const

export function LegalScreen({
  route,
}: StackScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation()
  const providerNames = useProviderNames()
  const { page } = route.params
  const sectionKeys = SECTION_KEYS[page].filter(
    (key) => key !== 'privacy.crashReports' || config.sentryDsn !== null
  )

  return (
    <ScrollScreen variant="stack" contentStyle={styles.content}>
      <ThemedText variant="title">{t(`about.${page}.introduction`)}</ThemedText>
      {sectionKeys.map((key) => (
        <View key={key} style={styles.section}>
          <ThemedText role="heading" aria-level={2} variant="bodyStrong">
            {t(`about.${key}.title`)}
          </ThemedText>
          <ThemedText color="textMuted">
            {t(`about.${key}.body`, providerNames)}
          </ThemedText>
        </View>
      ))}
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.xxs },
})
