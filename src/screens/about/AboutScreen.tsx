import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ListRow } from '@/components/ListRow'
import { Logo } from '@/components/Logo'
import { RowGroup } from '@/components/RowGroup'
import { ScrollScreen } from '@/components/ScrollScreen'
import { Section } from '@/components/Section'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { config } from '@/config'
import type { StackScreenProps } from '@/navigation/types'
import { useOpenLegalPage } from '@/screens/shared/useOpenLegalPage'
import { PrivacySummary } from './PrivacySummary'

export function AboutScreen({
  navigation,
}: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation()
  const openLegalPage = useOpenLegalPage()

  return (
    <ScrollScreen variant="stack">
      <View style={styles.header}>
        <Logo size={72} />
        <View accessible>
          <ThemedText variant="display" align="center">
            {t('common.appName')}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted" align="center">
            {t('about.version', { version: config.appVersion })}
          </ThemedText>
        </View>
      </View>
      <PrivacySummary />
      <Section title={t('about.legal')}>
        <RowGroup>
          <ListRow
            icon="lock-keyhole"
            title={t('navigation.titles.privacy')}
            hasChevron
            onPress={() => openLegalPage('privacy')}
          />
          <ListRow
            icon="file-text"
            title={t('navigation.titles.terms')}
            hasChevron
            onPress={() => openLegalPage('terms')}
          />
          <ListRow
            icon="scale"
            title={t('navigation.titles.licenses')}
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
})
