import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { SkeletonRows } from '@/components/SkeletonRows'
import { useRuntime } from '@/runtime/RuntimeContext'

interface LoadStatusProps {
  status: 'loading' | 'error'
}

/** Stands in for a list of library items until they have loaded. */
export function LoadStatus({ status }: LoadStatusProps): ReactElement {
  const { t } = useTranslation()
  const { library } = useRuntime()

  if (status === 'loading') return <SkeletonRows />
  return (
    <EmptyState
      isError
      icon="circle-alert"
      title={t('library.loadFailure.title')}
      message={t('library.loadFailure.message')}
    >
      <Button
        size="compact"
        icon="rotate-ccw"
        label={t('common.retry')}
        onPress={() => void library.loadItems()}
      />
    </EmptyState>
  )
}
