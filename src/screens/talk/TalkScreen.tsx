import { useState, type ReactElement } from 'react'
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import { useSetting } from '@/screens/shared/useSetting'
import { CallBanner } from './banner/CallBanner'
import { ComposerCard } from './composer/ComposerCard'
import { getTalkLayout, SECTION_GAP } from './getTalkLayout'
import { FavouritesStrip } from './shortcuts/FavouritesStrip'
import { QuickReplies } from './shortcuts/QuickReplies'
import { Transcript } from './transcript/Transcript'
import { useAnnouncements } from './useAnnouncements'
import { useFontScale } from './useFontScale'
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
  const { width, height } = useWindowDimensions()
  const [size, setSize] = useState({ width, height })
  const { warning, dismissVoiceWarning } = useWarning()
  const layout = getTalkLayout({
    ...size,
    fontScale: useFontScale(),
    hasWarning: warning !== null,
    areSuggestionsEnabled: useSetting('showSuggestions'),
  })
  const { isSideBySide } = layout
  useAnnouncements(warning)

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab has no size.
    if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout)
  }

  const strip = <FavouritesStrip hasQuickReplies={!layout.hasQuickReplyRow} />

  return (
    <View testID="talk-content" onLayout={handleLayout} style={styles.column}>
      <View style={isSideBySide && styles.row}>
        <View style={isSideBySide && styles.sideBanner}>
          <CallBanner
            hasCaption={layout.hasBannerCaption}
            warning={layout.hasWarningRow ? null : warning}
          />
        </View>
        {isSideBySide && <View style={styles.sideStrip}>{strip}</View>}
      </View>
      {warning && layout.hasWarningRow && (
        <WarningNotice
          warning={warning}
          onDismissVoiceWarning={dismissVoiceWarning}
        />
      )}
      <Transcript />
      {layout.hasQuickReplyRow && <QuickReplies variant="row" />}
      {!isSideBySide && strip}
      <ComposerCard
        hasSuggestions={layout.hasSuggestions}
        maxLineCount={layout.maxInputLineCount}
      />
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
  row: { flexDirection: 'row', gap: SECTION_GAP },
  sideBanner: { width: '47%' },
  sideStrip: { flex: 1, justifyContent: 'center' },
})
