import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { SkeletonRows } from '@/components/SkeletonRows'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'
import { useVoicesState } from '@/screens/shared/useVoicesState'

export function VoiceListPlaceholder(): ReactElement {
  const { t } = useTranslation()
  const { services, voices } = useRuntime()
  const hasEngine = useVoicesState('hasEngine')
  const hasLoadError = useVoicesState('hasLoadError')

  if (hasLoadError) {
    return (
      <EmptyState
        isError
        icon="circle-alert"
        title={t('voices.loadError.title')}
        message={t('voices.loadError.message')}
      >
        <SystemRequestButton
          size="compact"
          label={t('common.retry')}
          onRequest={voices.refreshVoices}
        />
      </EmptyState>
    )
  }
  if (!hasEngine) {
    return (
      <EmptyState
        icon="volume-x"
        title={t('voices.noEngine.title')}
        message={t('voices.noEngine.message')}
      >
        <SystemRequestButton
          size="compact"
          icon="download"
          label={t('voices.noEngine.install')}
          onRequest={services.speechSynthesizer.openEngineInstaller}
        />
      </EmptyState>
    )
  }
  return <SkeletonRows />
}
