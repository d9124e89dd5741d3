import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Card } from '@/components/Card'
import { IconCircle } from '@/components/IconCircle'
import { sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { getReplayContent } from '@/features/history/convertLines'
import type { SpokenLine } from '@/features/history/HistorySession'
import { formatClockTime } from '@/i18n/formatDate'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SpeakButton } from '@/screens/shared/SpeakButton'

const RECORDING_STATE_KEYS = {
  available: 'history.recording',
  downloading: 'library.row.downloading',
  missing: 'library.row.missing',
  deleted: 'history.recordingDeleted',
} as const

export function SpokenLineRow({ line }: { line: SpokenLine }): ReactElement {
  const { t, i18n } = useTranslation()
  const { library, services } = useRuntime()
  const { recordings, status } = useStore(library.store)
  const recording = recordings.find(({ id }) => id === line.recordingId)
  const content = getReplayContent(line, recording)
  // Until the library has loaded, an absent recording may still exist.
  const recordingState =
    recording?.mediaState ?? (status === 'ready' ? 'deleted' : 'available')
  const time = formatClockTime(
    line.spokenAt,
    i18n.language,
    services.device.uses24HourClock
  )

  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <ThemedText variant="speech" color={content ? 'text' : 'textMuted'}>
          {line.text}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {line.kind === 'recording'
            ? `${time} · ${t(RECORDING_STATE_KEYS[recordingState])}`
            : time}
        </ThemedText>
      </View>
      {content ? (
        <SpeakButton
          content={content}
          sourceId={line.id}
          title={line.text}
          disabled={recording && recordingState !== 'available'}
        />
      ) : (
        <IconCircle
          icon="mic-off"
          size={sizes.minTouchTarget}
          color="textMuted"
          backgroundColor="transparent"
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
})
