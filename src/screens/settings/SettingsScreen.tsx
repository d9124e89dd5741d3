import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { ScreenTitle } from '@/components/ScreenTitle'
import { ScrollScreen } from '@/components/ScrollScreen'
import { Section } from '@/components/Section'
import { spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCallAudioSummary } from '@/screens/call-audio/useCallAudioSummary'
import { CloudSyncRows } from '@/screens/cloud-sync/CloudSyncRows'
import { SyncPausedNotice } from '@/screens/cloud-sync/SyncPausedNotice'
import { KeepHistoryRow } from '@/screens/history/KeepHistoryRow'
import { PremiumSwitchRow } from '@/screens/shared/PremiumSwitchRow'
import { SaveErrorNotice } from '@/screens/shared/SaveErrorNotice'
import { useIsPremium } from '@/screens/shared/useIsPremium'
import { useSetting } from '@/screens/shared/useSetting'
import { FreePlanCard } from './FreePlanCard'
import { ManageSubscriptionRow } from './ManageSubscriptionRow'
import { PremiumPlanCard } from './PremiumPlanCard'
import { RestorePurchasesRow } from './RestorePurchasesRow'

function CallsSection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { settings } = useRuntime()
  const callAudioSummary = useCallAudioSummary()
  const autoJoin = useSetting('autoJoin')

  return (
    <Section title={t('settings.calls')}>
      <RowGroup>
        <ListRow
          icon="phone-call"
          title={t('navigation.titles.callAudio')}
          value={callAudioSummary}
          hasChevron
          onPress={() => navigation.navigate('CallAudio')}
        />
        <PremiumSwitchRow
          icon="zap"
          title={t('settings.autoJoin')}
          value={autoJoin}
          onValueChange={(value) =>
            settings.updateSettings({ autoJoin: value })
          }
        />
        <ListRow
          icon="hand"
          title={t('navigation.titles.greetings')}
          hasChevron
          onPress={() => navigation.navigate('Greetings')}
        />
        <ListRow
          icon="keyboard"
          title={t('navigation.titles.typing')}
          hasChevron
          onPress={() => navigation.navigate('Typing')}
        />
      </RowGroup>
    </Section>
  )
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPremium = useIsPremium()
  const canSync = useRuntime().services.httpTransport.isConfigured
  const saveFailure = useSetting('saveFailure')

  return (
    <ScrollScreen variant="tab" footer={saveFailure && <SaveErrorNotice />}>
      <View style={styles.header}>
        <ScreenTitle title={t('common.tabs.settings')} />
        <SyncPausedNotice />
        {isPremium ? <PremiumPlanCard /> : <FreePlanCard />}
      </View>
      <CallsSection />
      <Section title={t('settings.data')}>
        <RowGroup>
          {canSync && <CloudSyncRows />}
          <KeepHistoryRow />
          <RestorePurchasesRow />
          <ManageSubscriptionRow />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon="info"
          title={t('navigation.titles.about')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
})
