import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Separator } from '@/components/Separator'
import { spacing } from '@/components/theme/tokens'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { useRuntime } from '@/runtime/RuntimeContext'
import { usePendingAction } from '@/screens/shared/usePendingAction'
import { LibraryRow, type RowActions } from './LibraryRow'

// With the default, a new first row would be inserted above the visible area.
const CONTENT_POSITION = { disabled: true }
/** Below the default, because a search keystroke replaces every mounted row. */
const DRAW_DISTANCE = 150

interface LibraryListProps extends RowActions {
  items: readonly LibraryItem[]
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey: unknown
  header: ReactElement
  footer: ReactElement | null
  placeholder: ReactElement
}

function RowSeparator(): ReactElement {
  return <Separator inset={spacing.lg} />
}

function getItemKey({ id }: LibraryItem): string {
  return id
}

export function LibraryList({
  items,
  scrollResetKey,
  header,
  footer,
  placeholder,
  onToggleFavourite,
  onDelete,
}: LibraryListProps): ReactElement {
  const { sync } = useRuntime()
  const isSyncEnabled = useStore(sync.store, (state) => state.isEnabled)
  const refresh = usePendingAction(sync.syncNow)
  const listRef = useRef<FlashListRef<LibraryItem>>(null)

  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  const renderItem = useCallback(
    ({ item }: { item: LibraryItem }) => (
      <LibraryRow
        item={item}
        onToggleFavourite={onToggleFavourite}
        onDelete={onDelete}
      />
    ),
    [onToggleFavourite, onDelete]
  )

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={CONTENT_POSITION}
      refreshing={refresh.isPending}
      onRefresh={isSyncEnabled ? refresh.runAction : undefined}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
