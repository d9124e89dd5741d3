import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Chip } from '@/components/Chip'
import { spacing } from '@/components/theme/tokens'
import { useFontScale } from '@/components/useFontScale'
import { getItemTitle } from '@/features/library/itemProperties'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { getItemContent } from '@/features/playback/getItemContent'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getExcerpt } from '@/screens/shared/textPages'
import { HideKeyboardButton } from '../composer/HideKeyboardButton'
import { getRowHeight } from '../getTalkLayout'
import { useSpeakLine } from '../useSpeakLine'
import { QuickReplies } from './QuickReplies'

/** Anchoring would scroll the strip when its first favourite moves. */
const NO_SCROLL_ANCHOR = { disabled: true }

interface FavouritesStripProps {
  hasQuickReplies: boolean
}

export const FavouritesStrip = memo(function FavouritesStrip({
  hasQuickReplies,
}: FavouritesStripProps): ReactElement {
  const favourites = useStore(
    useRuntime().library.store,
    (state) => state.favourites
  )
  const height = getRowHeight(useFontScale())

  return (
    <View style={[styles.strip, { height }]}>
      <FlashList
        // A new list starts unscrolled, with the quick replies in view.
        key={String(hasQuickReplies)}
        horizontal
        data={favourites}
        keyExtractor={(item) => item.id}
        renderItem={renderFavourite}
        ListHeaderComponent={
          hasQuickReplies ? <QuickReplies variant="inline" /> : null
        }
        ListFooterComponent={
          <ManageChip hasFavourites={favourites.length > 0} />
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      <HideKeyboardButton />
    </View>
  )
})

function renderFavourite({ item }: { item: LibraryItem }): ReactElement {
  return <FavouriteChip item={item} />
}

function FavouriteChip({ item }: { item: LibraryItem }): ReactElement {
  const speakLine = useSpeakLine()

  return (
    <Chip
      label={getExcerpt(getItemTitle(item))}
      icon={item.type === 'recording' ? 'mic' : undefined}
      onPress={() => speakLine(getItemContent(item), item.id)}
      style={styles.chip}
    />
  )
}

function ManageChip({
  hasFavourites,
}: {
  hasFavourites: boolean
}): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = useStore(useRuntime().library.store, (state) => state.status)
  const openLibrary = (): void =>
    navigation.navigate('Tabs', { screen: 'Library' })

  if (status === 'loading') return null
  if (status === 'error') {
    return (
      <Chip
        variant="dashed"
        icon="circle-alert"
        label={t('talk.favourites.unavailable')}
        onPress={openLibrary}
      />
    )
  }
  return hasFavourites ? (
    <Chip
      variant="dashed"
      icon="pencil"
      label={t('talk.favourites.edit')}
      onPress={() => navigation.navigate('Favourites')}
    />
  ) : (
    <Chip
      variant="dashed"
      icon="star"
      label={t('talk.favourites.add')}
      onPress={openLibrary}
    />
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  list: { flex: 1 },
  chip: { marginRight: spacing.xs },
})
