import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useModal } from '@/components/useModal'
import type { Line } from '@/features/playback/Line'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PendingGreeting } from '@/screens/shared/PendingGreeting'
import { SECTION_GAP } from '../getTalkLayout'
import { EmptyTranscript } from './EmptyTranscript'
import { LineList } from './LineList'
import { LineMenu } from './LineMenu'

interface TranscriptProps {
  hasCompactLines: boolean
}

export const Transcript = memo(function Transcript({
  hasCompactLines,
}: TranscriptProps): ReactElement {
  const lines = useStore(
    useRuntime().playback.transcript.store,
    (state) => state.lines
  )
  const menu = useModal<Line>()

  return (
    <View testID="transcript" style={styles.transcript}>
      {lines.length > 0 ? (
        <LineList
          lines={lines}
          isCompact={hasCompactLines}
          onOpenMenu={menu.open}
        />
      ) : (
        <EmptyTranscript />
      )}
      <PendingGreeting />
      <LineMenu menu={menu} />
    </View>
  )
})

const styles = StyleSheet.create({
  transcript: { flex: 1, gap: SECTION_GAP },
})
