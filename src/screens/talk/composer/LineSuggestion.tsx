import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { PressableSurface } from '@/components/PressableSurface'
import { spacing, typography } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useFontScale } from '@/components/useFontScale'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getExcerpt } from '@/screens/shared/textPages'
import { getRowHeight } from '../getTalkLayout'

/** More typed text than this is omitted, to show what the suggestion adds. */
const MAX_TYPED_PREFIX_LENGTH = 10

interface LineSuggestionProps {
  line: string
  onPress: () => void
}

export function LineSuggestion({
  line,
  onPress,
}: LineSuggestionProps): ReactElement {
  const { t } = useTranslation()
  const { composer } = useRuntime()
  const fontScale = useFontScale()
  const wordIndex = useStore(
    composer.store,
    ({ text }) => line.lastIndexOf(' ', text.length - 1) + 1
  )
  const label =
    wordIndex * fontScale > MAX_TYPED_PREFIX_LENGTH
      ? `…${line.slice(wordIndex)}`
      : line
  const lineCount = Math.floor(
    getRowHeight(fontScale) / (typography.captionStrong.lineHeight * fontScale)
  )

  return (
    <PressableSurface
      aria-label={t('talk.suggestions.line', { line })}
      color="accentTint"
      pressedColor="accentTintPressed"
      onPress={onPress}
      style={styles.suggestion}
    >
      <ThemedText
        variant="captionStrong"
        color="accentText"
        numberOfLines={lineCount}
      >
        {getExcerpt(label)}
      </ThemedText>
    </PressableSurface>
  )
}

const styles = StyleSheet.create({
  suggestion: {
    flexGrow: 1,
    flexBasis: '36%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
})
