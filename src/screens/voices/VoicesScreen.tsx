import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { ScreenTitle } from '@/components/ScreenTitle'
import { spacing } from '@/components/theme/tokens'
import { useModal } from '@/components/useModal'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PreviewUnavailableNotice } from '@/screens/shared/PreviewUnavailableNotice'
import { SaveErrorNotice } from '@/screens/shared/SaveErrorNotice'
import { useSetting } from '@/screens/shared/useSetting'
import { FallbackNotice } from './FallbackNotice'
import { LanguageFilter } from './LanguageFilter'
import { MoreVoicesSheet } from './MoreVoicesSheet'
import { SpeechSettings } from './SpeechSettings'
import { useVoiceCatalog } from './useVoiceCatalog'
import { VoiceList } from './VoiceList'

export function VoicesScreen(): ReactElement {
  const { t } = useTranslation()
  const { voices } = useRuntime()
  const catalog = useVoiceCatalog()
  const saveFailure = useSetting('saveFailure')
  const moreVoicesSheet = useModal()
  const defaultOption = useMemo(
    () => ({
      title: t('voices.systemDefault.title'),
      caption: t('voices.systemDefault.caption'),
      previewVoice: null,
      isInSystemGroup: true,
    }),
    [t]
  )

  return (
    <Screen variant="tab" contentStyle={styles.column}>
      <ScreenTitle title={t('common.tabs.voices')}>
        <LanguageFilter catalog={catalog} />
        {catalog.voices.length > 0 && (
          <IconButton
            variant="neutral"
            icon="download"
            label={t('voices.more.title')}
            onPress={() => moreVoicesSheet.open()}
          />
        )}
      </ScreenTitle>
      <VoiceList
        catalog={catalog}
        defaultOption={defaultOption}
        selectedVoiceId={catalog.activeVoice?.id ?? null}
        onSelect={voices.selectVoice}
        header={
          <View style={styles.column}>
            <FallbackNotice />
            <PreviewUnavailableNotice />
            <SpeechSettings activeVoice={catalog.activeVoice} />
          </View>
        }
        footer={
          <RowGroup>
            <ListRow
              icon="download"
              title={t('voices.more.title')}
              caption={t('voices.more.caption')}
              hasChevron
              onPress={() => moreVoicesSheet.open()}
            />
          </RowGroup>
        }
      />
      {saveFailure && (
        <View style={styles.saveError}>
          <SaveErrorNotice />
        </View>
      )}
      <MoreVoicesSheet modal={moreVoicesSheet} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  saveError: { paddingBottom: spacing.md },
})
