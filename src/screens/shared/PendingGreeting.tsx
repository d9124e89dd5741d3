import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { useRuntime } from '@/runtime/RuntimeContext'

export function PendingGreeting(): ReactElement | null {
  const { t } = useTranslation()
  const { greetings } = useRuntime()
  const isPending = useStore(
    greetings.store,
    (state) => state.isGreetingPending
  )

  if (!isPending) return null
  return (
    <Notice
      tone="info"
      icon="hand"
      message={t('talk.pendingGreeting')}
      action={{
        label: t('common.cancel'),
        onPress: greetings.cancelPendingGreeting,
      }}
    />
  )
}
