import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import type { MoveDirection } from '@/features/library/favouriteOrder'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useLibraryWrite } from '@/screens/shared/editing/useLibraryWrite'
import { WriteFailureNotice } from '@/screens/shared/editing/WriteFailureNotice'
import { createTapGuard } from '@/utils/createTapGuard'
import { FavouriteRow } from './FavouriteRow'

/** A move puts the neighbor under the finger, so a repeated tap would undo it. */
const MOVE_CONTROL_ID = 'move'

interface FavouriteListProps {
  favourites: LibraryItem[]
}

export function FavouriteList({
  favourites,
}: FavouriteListProps): ReactElement {
  const { t } = useTranslation()
  const { announcer, library, services } = useRuntime()
  const write = useLibraryWrite()
  const [acceptTap] = useState(createTapGuard)

  function announcePosition(itemId: string): void {
    const items = library.store.getState().favourites
    const position = items.findIndex(({ id }) => id === itemId) + 1
    announcer.setAnnouncement(
      'favouritePosition',
      t('library.favourites.position', { position, total: items.length })
    )
  }

  function moveItem(itemId: string, direction: MoveDirection): void {
    if (!acceptTap(MOVE_CONTROL_ID)) return
    services.haptics.triggerFeedback('selection')
    void write.runWrite(async () => {
      await library.moveFavourite(itemId, direction)
      announcePosition(itemId)
    })
  }

  return (
    <>
      <WriteFailureNotice write={write} />
      <FlashList
        data={favourites}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <FavouriteRow
            item={item}
            isFirst={index === 0}
            isLast={index === favourites.length - 1}
            onMove={(direction) => moveItem(item.id, direction)}
          />
        )}
        ListHeaderComponent={
          <ThemedText color="textMuted" style={styles.hint}>
            {t('library.favourites.hint')}
          </ThemedText>
        }
        // With the default, moving the first visible row would scroll the list.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  hint: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.md },
})
