import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { RowGroupItem } from '@/components/RowGroupItem'
import { SectionLabel } from '@/components/SectionLabel'
import { spacing } from '@/components/theme/tokens'
import { groupVoices } from '@/features/voices/groupVoices'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import {
  useIsPersonalVoiceSupported,
  useVoicesState,
} from '@/screens/shared/useVoicesState'
import { createListItems, type VoiceListItem } from './createListItems'
import { PersonalVoiceStatus } from './PersonalVoiceStatus'
import type { VoiceCatalog } from './useVoiceCatalog'
import { useVoiceSelection, type SelectVoice } from './useVoiceSelection'
import { VoiceListPlaceholder } from './VoiceListPlaceholder'
import { VoiceRow, type DefaultOption } from './VoiceRow'

interface VoiceListProps {
  catalog: VoiceCatalog
  defaultOption: DefaultOption
  /** Null marks `defaultOption`. */
  selectedVoiceId: string | null
  /** Never called with a locked voice. */
  onSelect: SelectVoice
  header: ReactElement
  footer?: ReactElement
}

export function VoiceList({
  catalog,
  defaultOption,
  selectedVoiceId,
  onSelect,
  header,
  footer,
}: VoiceListProps): ReactElement {
  const { t } = useTranslation()
  const isLoaded = useVoicesState('voices') !== null
  const hasEngine = useVoicesState('hasEngine')
  const isPersonalVoiceSupported = useIsPersonalVoiceSupported()
  const selectVoice = useVoiceSelection(onSelect)
  const listRef = useRef<FlashListRef<VoiceListItem>>(null)
  const languageCode = catalog.selectedLanguage?.code ?? null
  const isDefaultInSystemGroup = defaultOption.isInSystemGroup
  const items = useMemo(
    () =>
      createListItems(groupVoices(catalog.voices, languageCode), {
        isPersonalVoiceSupported,
        isDefaultInSystemGroup,
      }),
    [
      catalog.voices,
      languageCode,
      isPersonalVoiceSupported,
      isDefaultInSystemGroup,
    ]
  )

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [languageCode])

  function renderItem({ item }: { item: VoiceListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <SectionLabel style={styles.heading}>
            {t(`voices.groups.${item.group}`)}
          </SectionLabel>
        )
      case 'personalVoiceStatus':
        return <PersonalVoiceStatus />
      case 'voice':
        return (
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <VoiceRow
              voice={item.voice}
              defaultOption={defaultOption}
              isSelected={(item.voice?.id ?? null) === selectedVoiceId}
              includesLanguage={item.voice?.languageCode !== languageCode}
              onSelect={selectVoice}
            />
          </RowGroupItem>
        )
    }
  }

  if (!isLoaded || !hasEngine) return <VoiceListPlaceholder />
  return (
    <>
      <PlaybackFailureNotice />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.heading}
        contentContainerStyle={styles.content}
      />
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.lg },
})
