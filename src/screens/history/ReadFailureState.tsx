import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import type { HistoryFailure } from '@/features/history/HistoryFailure'

interface ReadFailureStateProps {
  failure: HistoryFailure
  onRetry: () => Promise<void>
}

export function ReadFailureState({
  failure,
  onRetry,
}: ReadFailureStateProps): ReactElement {
  const { t } = useTranslation()

  return (
    <EmptyState
      isError
      icon="circle-alert"
      title={t('history.readFailure.title')}
      message={t(`history.readFailure.${failure}`)}
    >
      <Button
        size="compact"
        icon="rotate-ccw"
        label={t('common.retry')}
        onPress={() => void onRetry()}
      />
    </EmptyState>
  )
}
