import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { LoadStatus } from './LoadStatus'
import type { LibraryFilter } from './useLibraryFilter'

interface LibraryPlaceholderProps {
  filter: LibraryFilter
  onCreate: () => void
}

/** Says why the list has no rows, and offers the next action. */
export function LibraryPlaceholder({
  filter: { status, itemType, itemCount, showAllItems },
  onCreate,
}: LibraryPlaceholderProps): ReactElement {
  const { t } = useTranslation()

  if (status !== 'ready') return <LoadStatus status={status} />
  if (itemCount > 0) {
    return (
      <EmptyState
        icon="search-x"
        title={t(`library.${itemType}.noResults`)}
        message={t('library.noResultsMessage')}
      >
        <Button
          size="compact"
          variant="tinted"
          label={t('library.showAll')}
          onPress={() => showAllItems(itemType)}
        />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={itemType === 'phrase' ? 'library-big' : 'mic'}
      title={t(`library.${itemType}.emptyTitle`)}
      message={t(`library.${itemType}.emptyMessage`)}
    >
      <Button
        size="compact"
        icon="plus"
        label={t(`library.${itemType}.create`)}
        onPress={onCreate}
      />
    </EmptyState>
  )
}
