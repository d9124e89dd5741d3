import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { SegmentedControl } from '@/components/SegmentedControl'
import { spacing } from '@/components/theme/tokens'
import { LibrarySearchField } from '@/screens/shared/library/LibrarySearchField'
import type { LibraryFilter } from '@/screens/shared/library/useLibraryFilter'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'

const ITEM_TYPES = ['phrase', 'recording'] as const

interface PickerHeaderProps {
  filter: LibraryFilter
  onCreate: () => void
}

export function PickerHeader({
  filter: { itemType, itemCount, query, resetCount, showAllItems, setQuery },
  onCreate,
}: PickerHeaderProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View style={styles.header}>
      <SegmentedControl
        label={t('library.itemType')}
        options={ITEM_TYPES.map((value) => ({
          value,
          label: t(`library.${value}.segment`),
        }))}
        value={itemType}
        onValueChange={showAllItems}
      />
      {itemCount > 0 && (
        <View style={styles.toolbar}>
          <View style={styles.search}>
            <LibrarySearchField
              key={resetCount}
              label={t(`library.${itemType}.search`)}
              initialQuery={query}
              onQueryChange={setQuery}
            />
          </View>
          <IconButton
            variant="tinted"
            icon="plus"
            label={t(`library.${itemType}.create`)}
            onPress={onCreate}
          />
        </View>
      )}
      <PlaybackFailureNotice />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
})
