import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { SwipeToDelete } from '@/components/SwipeToDelete'
import { sizes, spacing } from '@/components/theme/tokens'
import { useIsLargeFontScale } from '@/components/useFontScale'
import { getItemTitle } from '@/features/library/itemProperties'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { getItemContent } from '@/features/playback/getItemContent'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatRecordingDetails } from '@/screens/shared/library/formatRecording'
import { ItemBadges } from '@/screens/shared/library/ItemBadges'
import { useOpenEditor } from '@/screens/shared/library/useOpenEditor'
import { SpeakButton } from '@/screens/shared/SpeakButton'

export interface RowActions {
  onToggleFavourite: (item: LibraryItem) => void
  onDelete: (item: LibraryItem) => void
}

interface LibraryRowProps extends RowActions {
  item: LibraryItem
}

export const LibraryRow = memo(function LibraryRow({
  item,
  onToggleFavourite,
  onDelete,
}: LibraryRowProps): ReactElement {
  const { t, i18n } = useTranslation()
  const isLargeFontScale = useIsLargeFontScale()
  const openEditor = useOpenEditor()
  const { haptics } = useRuntime().services
  const title = getItemTitle(item)
  const favouriteAction = item.favourite ? 'removeFavourite' : 'addFavourite'
  const details =
    item.type === 'phrase' ? item.text : formatRecordingDetails(item, i18n)
  const hasCaption = details !== title

  return (
    <SwipeToDelete
      itemId={item.id}
      onDelete={() => onDelete(item)}
      onThresholdReached={() => haptics.triggerFeedback('selection')}
    >
      <ListRow
        title={title}
        caption={hasCaption ? details : undefined}
        numberOfLines={hasCaption && !isLargeFontScale ? 1 : 2}
        badge={<ItemBadges item={item} />}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete(item)}
        style={styles.row}
        leadingControl={
          <SpeakButton
            content={getItemContent(item)}
            sourceId={item.id}
            title={title}
            disabled={
              item.type === 'recording' && item.mediaState !== 'available'
            }
          />
        }
        trailingControl={
          <>
            <IconButton
              icon={item.favourite ? 'star-filled' : 'star'}
              iconColor={item.favourite ? 'accent' : undefined}
              label={t(`library.row.${favouriteAction}`, { title })}
              onPress={() => onToggleFavourite(item)}
            />
            <IconButton
              icon="pencil"
              iconSize={20}
              label={t('library.row.edit', { title })}
              onPress={() => openEditor(item)}
              style={styles.lastControl}
            />
          </>
        }
      />
    </SwipeToDelete>
  )
})

const styles = StyleSheet.create({
  // Both offsets align the row's icons with the screen's side padding.
  row: { minHeight: 66, paddingLeft: spacing.lg - sizes.cardPadding },
  lastControl: { marginRight: -spacing.sm },
})
