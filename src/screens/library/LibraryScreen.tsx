import { useCallback, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import { useModal } from '@/components/useModal'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SyncPausedNotice } from '@/screens/cloud-sync/SyncPausedNotice'
import { DeleteItemDialog } from '@/screens/shared/editing/DeleteItemDialog'
import { useLibraryWrite } from '@/screens/shared/editing/useLibraryWrite'
import { WriteFailureNotice } from '@/screens/shared/editing/WriteFailureNotice'
import { LibraryPlaceholder } from '@/screens/shared/library/LibraryPlaceholder'
import { useItemCreation } from '@/screens/shared/library/useItemCreation'
import { useLibraryFilter } from '@/screens/shared/library/useLibraryFilter'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { createTapGuard } from '@/utils/createTapGuard'
import { DraftNotices } from './DraftNotices'
import { ImportNotice } from './ImportNotice'
import { LibraryHeader } from './LibraryHeader'
import { LibraryList } from './LibraryList'
import { UsageCard } from './UsageCard'

/** In a shorter window, the header and the usage card scroll with the rows. */
const MIN_PINNED_LAYOUT_HEIGHT = 640

export function LibraryScreen(): ReactElement {
  const { library, services } = useRuntime()
  const { height, fontScale } = useWindowDimensions()
  const isPinnedLayout = height / fontScale >= MIN_PINNED_LAYOUT_HEIGHT
  const filter = useLibraryFilter()
  const creation = useItemCreation(filter.itemType)
  const write = useLibraryWrite()
  const { runWrite } = write
  const deleteDialog = useModal<LibraryItem>()
  const [acceptTap] = useState(createTapGuard)

  const toggleFavourite = useCallback(
    ({ id, favourite }: LibraryItem) => {
      if (!acceptTap(id)) return
      services.haptics.triggerFeedback('selection')
      void runWrite(() => library.setFavourite(id, !favourite))
    },
    [acceptTap, library, runWrite, services]
  )

  const header = (
    <LibraryHeader filter={filter} creation={creation}>
      <SyncPausedNotice />
      <ImportNotice
        result={creation.importResult}
        onDismiss={creation.clearImportResult}
      />
    </LibraryHeader>
  )
  const usageCard = <UsageCard filter={filter} />

  return (
    <Screen variant="tab" contentStyle={styles.content}>
      {isPinnedLayout && header}
      <LibraryList
        items={filter.matchingItems}
        scrollResetKey={filter.scrollResetKey}
        header={
          <>
            {!isPinnedLayout && header}
            <DraftNotices />
          </>
        }
        footer={isPinnedLayout ? null : usageCard}
        placeholder={
          // During a search it stays at the top, clear of the keyboard.
          <View
            style={[
              styles.inset,
              filter.query ? styles.topAligned : styles.centered,
            ]}
          >
            <LibraryPlaceholder
              filter={filter}
              onCreate={creation.createItem}
            />
          </View>
        }
        onToggleFavourite={toggleFavourite}
        onDelete={deleteDialog.open}
      />
      {/* Below the list, so that a failure does not move the row just tapped. */}
      <View style={styles.inset}>
        <PlaybackFailureNotice />
        <WriteFailureNotice write={write} />
      </View>
      {isPinnedLayout && usageCard}
      <DeleteItemDialog modal={deleteDialog} runDeletion={runWrite} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  inset: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxs,
  },
  topAligned: { paddingTop: spacing.xl },
  centered: { flexGrow: 1 },
})
