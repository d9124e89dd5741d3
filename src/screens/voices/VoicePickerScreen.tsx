import { useCallback, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import type { StackScreenProps } from '@/navigation/types'
import { PreviewUnavailableNotice } from '@/screens/shared/PreviewUnavailableNotice'
import { LanguageFilter } from './LanguageFilter'
import { useVoiceCatalog } from './useVoiceCatalog'
import type { SelectVoice } from './useVoiceSelection'
import { VoiceList } from './VoiceList'

export function VoicePickerScreen({
  navigation,
  route,
}: StackScreenProps<'VoicePicker'>): ReactElement {
  const { t } = useTranslation()
  const { voiceId } = route.params
  const catalog = useVoiceCatalog(voiceId)
  const defaultOption = useMemo(
    () => ({
      title: t('voices.override.none'),
      caption: t('voices.override.noneCaption'),
      previewVoice: catalog.activeVoice,
      isInSystemGroup: false,
    }),
    [catalog.activeVoice, t]
  )
  const returnVoice = useCallback<SelectVoice>(
    (voice) => {
      // A repeated tap during the transition must not navigate again.
      if (!navigation.isFocused()) return
      const pickedVoice = { id: voice?.id ?? null }
      navigation.popTo('PhraseEditor', { pickedVoice }, { merge: true })
    },
    [navigation]
  )

  return (
    <Screen variant="stack" contentStyle={styles.column}>
      <VoiceList
        catalog={catalog}
        defaultOption={defaultOption}
        selectedVoiceId={voiceId}
        onSelect={returnVoice}
        header={
          <View style={[styles.column, styles.header]}>
            <LanguageFilter catalog={catalog} />
            <PreviewUnavailableNotice />
          </View>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
})
