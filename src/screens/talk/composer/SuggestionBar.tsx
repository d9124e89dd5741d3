import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { PressableSurface } from '@/components/PressableSurface'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { sizes, spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getRowHeight } from '../getTalkLayout'
import { useFontScale } from '../useFontScale'
import { LineSuggestion } from './LineSuggestion'

const BORDER_WIDTH = 1

/** Its height is fixed, so that no control moves as suggestions come and go. */
export function SuggestionBar(): ReactElement {
  const { t } = useTranslation()
  const { composer, services } = useRuntime()
  const styles = useStyles()
  const { words, line } = useStore(composer.suggestionStore)
  const height = getRowHeight(useFontScale()) + BORDER_WIDTH

  function selectWord(word: string): void {
    composer.insertWord(word)
    services.haptics.triggerFeedback('selection')
  }

  return (
    <View style={[styles.bar, { height }]}>
      {words.map((word, index) => (
        // Keyed by index, so that a keystroke reuses the native views.
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          <PressableSurface
            aria-label={t('talk.suggestions.word', { word })}
            pressedColor="accentTintPressed"
            onPress={() => selectWord(word)}
            style={[styles.word, line === null && styles.equalWidth]}
          >
            <AppText
              variant={line === null ? 'bodyStrong' : 'label'}
              color="accentText"
              numberOfLines={1}
              ellipsizeMode="head"
              adjustsFontSizeToFit
              minimumFontScale={0.7}
            >
              {word}
            </AppText>
          </PressableSurface>
        </Fragment>
      ))}
      {line !== null && <LineSuggestion line={line} />}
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
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.minTouchTarget,
    paddingHorizontal: spacing.xs,
  },
  equalWidth: { flexGrow: 1, flexBasis: 0 },
}))
