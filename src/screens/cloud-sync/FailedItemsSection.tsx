import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Section } from '@/components/Section'
import { getItemTitle } from '@/features/library/itemProperties'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { MAX_TITLE_LENGTH } from '@/features/library/textSchemas'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useOpenEditor } from '@/screens/shared/library/useOpenEditor'

/** A full account can reject thousands of items; the Library marks each of them. */
const MAX_ROW_COUNT = 20

/** `numberOfLines` would also truncate the caption, which gives the reason. */
function getTruncatedTitle(item: LibraryItem): string {
  const characters = [...getItemTitle(item)]
  const suffix = characters.length > MAX_TITLE_LENGTH ? '…' : ''
  return characters.slice(0, MAX_TITLE_LENGTH).join('') + suffix
}

export function FailedItemsSection(): ReactElement | null {
  const { t } = useTranslation()
  const openEditor = useOpenEditor()
  const { library, sync } = useRuntime()
  const itemsById = useStore(library.store, (state) => state.itemsById)
  const itemFailures = useStore(sync.store, (state) => state.itemFailures)

  const rows = [...itemFailures].flatMap(([id, failure]) => {
    const item = itemsById.get(id)
    return item ? { item, failure } : []
  })
  if (rows.length === 0) return null
  const hiddenCount = rows.length - MAX_ROW_COUNT

  return (
    <Section
      title={t('sync.failures.title')}
      footnote={
        hiddenCount > 0
          ? t('sync.failures.more', { count: hiddenCount })
          : undefined
      }
    >
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map(({ item, failure }) => (
          <ListRow
            key={item.id}
            icon={item.type === 'phrase' ? 'message-square-text' : 'mic'}
            title={getTruncatedTitle(item)}
            caption={t(`sync.failures.${failure}`)}
            hasChevron
            onPress={() => openEditor(item)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
