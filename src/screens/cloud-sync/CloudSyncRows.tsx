import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { Separator } from '@/components/Separator'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PremiumSwitchRow } from '@/screens/shared/PremiumSwitchRow'
import { useSyncSummary } from './useSyncSummary'

function SyncStatusRow(): ReactElement {
  const navigation = useNavigation()
  const { phase, icon, title, details } = useSyncSummary()
  const hasFailure = phase === 'paused' || phase === 'incomplete'

  return (
    <ListRow
      icon={icon}
      title={title}
      caption={details}
      color={hasFailure ? 'warning' : undefined}
      hasChevron
      onPress={() => navigation.navigate('CloudSync')}
    />
  )
}

/** One child of a `RowGroup`; it draws the separator between its own rows. */
export function CloudSyncRows(): ReactElement {
  const { t } = useTranslation()
  const { settings, sync } = useRuntime()
  const isEnabled = useStore(sync.store, (state) => state.isEnabled)
  const hasSyncedCopy = useStore(sync.store, (state) => state.hasSyncedCopy)

  function setSyncEnabled(syncEnabled: boolean): void {
    if (syncEnabled) void sync.enableSync()
    else settings.updateSettings({ syncEnabled })
  }

  return (
    <>
      <PremiumSwitchRow
        icon="cloud"
        title={t('sync.title')}
        value={isEnabled}
        onValueChange={setSyncEnabled}
      />
      {(isEnabled || hasSyncedCopy) && (
        <>
          <Separator />
          <SyncStatusRow />
        </>
      )}
    </>
  )
}
