import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { isAccountChange } from '@/features/sync/SyncState'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCloudName } from '@/screens/shared/useCloudName'
import { useSyncAction } from './useSyncAction'

/** Renders nothing unless sync is paused. */
export function SyncPausedNotice(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sync } = useRuntime()
  const pauseCause = useStore(sync.store, (state) => state.pauseCause)
  const cloudName = useCloudName()
  const { label, isPending, runAction } = useSyncAction(pauseCause)
  if (!pauseCause) return null

  const cause = t(`sync.cause.${pauseCause}`, { cloudName })
  const content = isAccountChange(pauseCause)
    ? {
        message: `${cause} ${t(`sync.consent.${pauseCause}.title`)}`,
        action: {
          label: t('sync.paused.review'),
          onPress: () => navigation.navigate('CloudSync'),
        },
      }
    : {
        message: cause,
        action: {
          label: isPending ? t('sync.paused.retrying') : label,
          onPress: runAction,
        },
      }

  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      title={t('sync.paused.title')}
      {...content}
    />
  )
}
