import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ListRow } from '@/components/ListRow'
import { RowGroupItem } from '@/components/RowGroupItem'
import { Screen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useModal } from '@/components/useModal'
import { PlaybackSheet } from '@/screens/shared/PlaybackSheet'
import { loadLicenseCatalog } from './loadLicenseCatalog'
import type { LicenseEntry } from './types'

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation()
  const { entries, paragraphs } = loadLicenseCatalog()
  const sheet = useModal<LicenseEntry>()

  function renderEntry({
    item,
    index,
  }: ListRenderItemInfo<LicenseEntry>): ReactElement {
    const isFirst = entries[index - 1]?.group !== item.group
    const isLast = entries[index + 1]?.group !== item.group

    return (
      <>
        {isFirst && (
          <SectionLabel style={styles.groupLabel}>
            {t(`about.licenses.${item.group}`)}
          </SectionLabel>
        )}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <ListRow
            title={item.name}
            caption={item.license}
            hasChevron
            onPress={() => sheet.open(item)}
          />
        </RowGroupItem>
      </>
    )
  }

  return (
    <Screen variant="stack" contentStyle={styles.screen}>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        ListHeaderComponent={
          <ThemedText color="textMuted">
            {t('about.licenses.introduction')}
          </ThemedText>
        }
        contentContainerStyle={styles.list}
      />
      <PlaybackSheet modal={sheet} title={sheet.value?.name ?? ''}>
        {/* Focusable, so that a hardware keyboard can scroll the text. */}
        <View tabIndex={0} style={styles.paragraphs}>
          {sheet.value?.paragraphIndexes.map((paragraphIndex, index) => (
            <ThemedText key={index} variant="caption" selectable>
              {paragraphs[paragraphIndex]}
            </ThemedText>
          ))}
        </View>
      </PlaybackSheet>
    </Screen>
  )
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: 0, paddingTop: 0 },
  list: { padding: spacing.lg, paddingTop: spacing.sm },
  groupLabel: { paddingTop: spacing.lg },
  paragraphs: { gap: spacing.sm },
})
