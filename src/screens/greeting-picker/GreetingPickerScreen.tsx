import { FlashList } from '@shopify/flash-list'
import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { RepeatedTapBlocker } from '@/components/RepeatedTapBlocker'
import { RowGroupItem } from '@/components/RowGroupItem'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import type { LibraryItem } from '@/features/library/LibraryItem'
import type { StackScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'
import { LibraryPlaceholder } from '@/screens/shared/library/LibraryPlaceholder'
import { useItemCreation } from '@/screens/shared/library/useItemCreation'
import { useLibraryFilter } from '@/screens/shared/library/useLibraryFilter'
import { PickerHeader } from './PickerHeader'
import { PickerRow } from './PickerRow'

export function GreetingPickerScreen({
  navigation,
  route,
}: StackScreenProps<'GreetingPicker'>): ReactElement {
  const { slot } = route.params
  const { greetings } = useRuntime()
  const selectedItem = useStore(greetings.store, (state) => state[slot])
  const filter = useLibraryFilter()
  const { createItem } = useItemCreation(filter.itemType)
  const lastIndex = filter.matchingItems.length - 1

  const showSelectedType = useEffectEvent(() => {
    if (selectedItem) filter.showAllItems(selectedItem.type)
  })
  useLayoutEffect(() => showSelectedType(), [])

  function selectItem(item: LibraryItem): void {
    // A repeated tap during the transition must not pick a neighboring row.
    if (!navigation.isFocused()) return
    greetings.setSlotItem(slot, item)
    navigation.goBack()
  }

  return (
    <Screen variant="stack">
      <FlashList
        data={filter.matchingItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === lastIndex}>
            <PickerRow
              item={item}
              isSelected={item.id === selectedItem?.id}
              onSelect={selectItem}
            />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <PickerHeader filter={filter} onCreate={createItem} />
        }
        ListEmptyComponent={
          <LibraryPlaceholder filter={filter} onCreate={createItem} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <RepeatedTapBlocker />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
})
