import type { ReactElement } from 'react'
import { Text } from 'react-native'
import { useStore } from 'zustand'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { ThemedText } from '@/components/ThemedText'
import type { Line } from '@/features/playback/Line'
import { useRuntime } from '@/runtime/RuntimeContext'
import { findPage } from '@/screens/shared/textPages'
import { getLineText } from './getLineText'

/** A long line shows only the page that holds the spoken word. */
export function LineText({ line }: { line: Line }): ReactElement {
  const styles = useStyles()
  const wordRange = useStore(
    useRuntime().playback.transcript.store,
    ({ spokenWord }) =>
      spokenWord?.lineId === line.id ? spokenWord.range : null
  )
  const text = getLineText(line)
  const page = findPage(text, wordRange?.start ?? 0)
  const wordStart = wordRange?.start ?? page.end
  const wordEnd = Math.min(wordRange?.end ?? page.end, page.end)

  return (
    <ThemedText
      variant="speech"
      color={line.status === 'queued' ? 'textMuted' : 'text'}
    >
      {page.start > 0 && '… '}
      {text.slice(page.start, wordStart)}
      {wordRange && (
        <Text testID="spoken-word" style={styles.spokenWord}>
          {text.slice(wordStart, wordEnd)}
        </Text>
      )}
      {text.slice(wordEnd, page.end)}
      {page.end < text.length && '…'}
    </ThemedText>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // Padding or another weight would reflow the line.
  spokenWord: {
    color: colors.onAccent,
    backgroundColor: colors.accent,
    borderRadius: 4,
  },
}))
