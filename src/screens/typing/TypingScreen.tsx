import { FlashList } from '@shopify/flash-list'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { RowGroupItem } from '@/components/RowGroupItem'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import { useModal } from '@/components/useModal'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { SaveErrorNotice } from '@/screens/shared/SaveErrorNotice'
import { useSetting } from '@/screens/shared/useSetting'
import { PronunciationRow } from './PronunciationRow'
import { sortPronunciations } from './sortPronunciations'
import { TypingHeader } from './TypingHeader'

export function TypingScreen(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useRuntime()
  const pronunciations = useSetting('pronunciations')
  const sortedPronunciations = useMemo(
    () => sortPronunciations(pronunciations),
    [pronunciations]
  )
  const deleteDialog = useModal<string>()
  const selectedWord = deleteDialog.value ?? ''

  return (
    <Screen variant="stack" contentStyle={styles.screen}>
      <FlashList
        data={sortedPronunciations}
        keyExtractor={({ word }) => word}
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={index === sortedPronunciations.length - 1}
          >
            <PronunciationRow {...item} onDelete={deleteDialog.open} />
          </RowGroupItem>
        )}
        ListHeaderComponent={TypingHeader}
        // With the default, adding a first row would scroll the header.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <View style={styles.notices}>
        <PlaybackFailureNotice />
        <SaveErrorNotice />
      </View>
      <ConfirmDialog
        modal={deleteDialog}
        title={t('typing.pronunciations.deleteTitle', { word: selectedWord })}
        message={t('typing.pronunciations.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => settings.deletePronunciation(selectedWord)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: 0, paddingTop: 0 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  // Unlike padding, an offset takes no space while there is no notice.
  notices: {
    bottom: spacing.sm,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
})
