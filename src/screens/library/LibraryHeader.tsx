import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { ScreenTitle } from '@/components/ScreenTitle'
import { SegmentedControl } from '@/components/SegmentedControl'
import { spacing } from '@/components/theme/tokens'
import { useFontScale } from '@/components/useFontScale'
import { LibrarySearchField } from '@/screens/shared/library/LibrarySearchField'
import type { ItemCreation } from '@/screens/shared/library/useItemCreation'
import type { LibraryFilter } from '@/screens/shared/library/useLibraryFilter'

const MIN_SEARCH_WIDTH = 170

interface LibraryHeaderProps {
  filter: LibraryFilter
  creation: ItemCreation
  /** Notices, shown below the title. */
  children: ReactNode
}

export function LibraryHeader({
  filter,
  creation,
  children,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const navigation = useNavigation()
  const hasLoadFailed = filter.status === 'error'

  return (
    <View style={styles.header}>
      <ScreenTitle title={t('common.tabs.library')}>
        <Button
          size="compact"
          variant="tinted"
          icon="file-up"
          label={t('library.import.button')}
          disabled={hasLoadFailed}
          isLoading={creation.isImporting}
          onPress={() => void creation.importRecording()}
        />
        <IconButton
          variant="primary"
          icon="plus"
          label={t(`library.${filter.itemType}.create`)}
          disabled={hasLoadFailed}
          onPress={creation.createItem}
        />
      </ScreenTitle>
      {children}
      <SegmentedControl
        label={t('library.itemType')}
        options={[
          { value: 'phrase', label: t('library.phrase.segment') },
          { value: 'recording', label: t('library.recording.segment') },
        ]}
        value={filter.itemType}
        onValueChange={filter.showAllItems}
      />
      {filter.itemCount > 0 && (
        <View style={styles.searchRow}>
          <View
            style={[
              styles.searchField,
              { flexBasis: MIN_SEARCH_WIDTH * fontScale },
            ]}
          >
            <LibrarySearchField
              key={filter.resetCount}
              label={t(`library.${filter.itemType}.search`)}
              initialQuery={filter.query}
              onQueryChange={filter.setQuery}
            />
          </View>
          <Button
            size="compact"
            variant="neutral"
            icon="star"
            label={t('library.favourites.button')}
            aria-label={t('library.favourites.buttonLabel')}
            onPress={() => navigation.navigate('Favourites')}
            style={styles.orderButton}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  searchField: { flexGrow: 1, flexShrink: 1 },
  orderButton: { paddingHorizontal: spacing.md },
})
