import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { useRuntime } from '@/runtime/RuntimeContext'

interface RecorderUnavailableProps {
  reason: 'inCall' | 'denied'
  onOpenTalk: () => void
}

export function RecorderUnavailable({
  reason,
  onOpenTalk,
}: RecorderUnavailableProps): ReactElement {
  const { t } = useTranslation()
  const { permissions } = useRuntime().services

  return (
    <Screen variant="stack">
      <EmptyState
        icon={reason === 'inCall' ? 'phone-call' : 'mic-off'}
        title={t(`recorder.${reason}.title`)}
        message={t(`recorder.${reason}.message`)}
      >
        {reason === 'inCall' ? (
          <Button
            size="compact"
            label={t('recorder.inCall.openTalk')}
            onPress={onOpenTalk}
          />
        ) : (
          <Button
            size="compact"
            label={t('common.openSettings')}
            onPress={() => void permissions.openAppSettings()}
          />
        )}
      </EmptyState>
    </Screen>
  )
}
