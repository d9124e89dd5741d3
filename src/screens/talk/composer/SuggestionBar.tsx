import { Fragment, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import { PressableSurface } from '@/components/PressableSurface'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useFontScale } from '@/components/useFontScale'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createTapGuard } from '@/utils/createTapGuard'
import { getRowHeight } from '../getTalkLayout'
import { LineSuggestion } from './LineSuggestion'

const BORDER_WIDTH = 1

/** Its height is fixed, so that no control moves as suggestions come and go. */
export function SuggestionBar(): ReactElement {
  const { t } = useTranslation()
  const { composer, services } = useRuntime()
  const styles = useStyles()
  const { words, line } = useStore(composer.suggestionStore)
  const height = getRowHeight(useFontScale()) + BORDER_WIDTH
  const [acceptTap] = useState(createTapGuard)

  function selectSuggestion(editDraft: () => void): void {
    // A repeated tap would land on a new suggestion that the user has not read.
    if (!acceptTap('suggestion')) return
    editDraft()
    services.haptics.triggerFeedback('selection')
  }

  const wordButtons = words.map((word, index) => (
    // Keyed by index, so that a keystroke reuses the native views.
    <Fragment key={index}>
      {index > 0 && <View style={styles.separator} />}
      <PressableSurface
        aria-label={t('talk.suggestions.word', { word })}
        pressedColor="accentTintPressed"
        onPress={() => selectSuggestion(() => composer.insertWord(word))}
        style={[styles.word, line === null && styles.equalWidth]}
      >
        <ThemedText
          variant={line === null ? 'bodyStrong' : 'label'}
          color="accentText"
          numberOfLines={1}
          ellipsizeMode="head"
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {word}
        </ThemedText>
      </PressableSurface>
    </Fragment>
  ))

  if (line === null)
    return <View style={[styles.bar, { height }]}>{wordButtons}</View>

  return (
    <View style={[styles.bar, { height }]}>
      {/* Beside a line, three truncated words would all be unreadable. */}
      <ScrollView
        // The key resets the scroll offset for new words.
        key={words.join()}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollingWords}
      >
        {wordButtons}
      </ScrollView>
      <LineSuggestion
        line={line}
        onPress={() => selectSuggestion(() => composer.replaceDraft(line))}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
  },
  separator: {
    width: BORDER_WIDTH,
    marginVertical: 10,
    backgroundColor: colors.border,
  },
  word: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.minTouchTarget,
    paddingHorizontal: spacing.xs,
  },
  equalWidth: { flex: 1 },
  scrollingWords: { flexGrow: 0 },
}))
