import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { RepeatedTapBlocker } from '@/components/RepeatedTapBlocker'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useFontScale } from '@/components/useFontScale'
import { useSetting } from '@/screens/shared/useSetting'
import { CallBanner } from './banner/CallBanner'
import { ComposerCard } from './composer/ComposerCard'
import { getTalkLayout, SECTION_GAP, SIDE_COLUMN_WIDTH } from './getTalkLayout'
import { FavouritesStrip } from './shortcuts/FavouritesStrip'
import { QuickReplies } from './shortcuts/QuickReplies'
import { Transcript } from './transcript/Transcript'
import { useWarning } from './warnings/useWarning'
import { WarningNotice } from './warnings/WarningNotice'

export function TalkScreen(): ReactElement {
  return (
    // Outermost, because it reads its position relative to its parent.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen variant="tab" contentStyle={styles.screen}>
        <TalkContent />
      </Screen>
    </KeyboardAvoidingView>
  )
}

function TalkContent(): ReactElement {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const [size, setSize] = useState({ width, height })
  const { warning, dismissVoiceWarning } = useWarning()
  const layout = getTalkLayout({
    ...size,
    fontScale: useFontScale(),
    hasWarning: warning !== null,
    areSuggestionsEnabled: useSetting('showSuggestions'),
  })
  const { hasSideColumn } = layout
  useAnnouncement(warning && t(`talk.warnings.${warning}`))

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab has no size.
    if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout)
  }

  const shortcuts = (
    <View style={styles.shortcuts}>
      {layout.hasQuickReplyRow && <QuickReplies variant="row" />}
      <FavouritesStrip hasQuickReplies={!layout.hasQuickReplyRow} />
    </View>
  )

  // Only the shortcuts change parent, so the input keeps its focus.
  return (
    <View
      testID="talk-content"
      onLayout={handleLayout}
      style={[styles.column, hasSideColumn && styles.row]}
    >
      <View style={[styles.status, hasSideColumn && styles.sideColumn]}>
        <View>
          <CallBanner
            hasCaption={layout.hasBannerCaption}
            warning={layout.hasWarningRow ? null : warning}
          />
          {/* Join mounts at the position of Onboarding's Skip. */}
          <RepeatedTapBlocker />
        </View>
        {warning && layout.hasWarningRow && (
          <WarningNotice
            warning={warning}
            onDismissVoiceWarning={dismissVoiceWarning}
          />
        )}
        {hasSideColumn && shortcuts}
      </View>
      <View style={styles.column}>
        <Transcript hasCompactLines={layout.hasCompactLines} />
        {!hasSideColumn && shortcuts}
        <ComposerCard
          hasSuggestions={layout.hasSuggestions}
          maxLineCount={layout.maxInputLineCount}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: {
    paddingHorizontal: spacing.md,
    paddingTop: SECTION_GAP,
    paddingBottom: SECTION_GAP,
  },
  column: { flex: 1, gap: SECTION_GAP },
  row: { flexDirection: 'row' },
  status: { gap: SECTION_GAP },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  shortcuts: { marginTop: 'auto', gap: SECTION_GAP },
})
