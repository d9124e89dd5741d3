import type { LibraryItem } from '@/features/library/LibraryItem'
import { sanitizeText } from '@/features/library/textSchemas'
import { getItemContent } from '@/features/playback/getItemContent'
import type { Line, LineContent } from '@/features/playback/Line'
import type { SpokenLine } from './HistorySession'

export function createSpokenLine(
  { id, content }: Line,
  voiceId: string | null
): SpokenLine {
  const isRecording = content.kind === 'recording'
  return {
    id,
    kind: content.kind,
    text: sanitizeText(isRecording ? content.title : content.text),
    recordingId: isRecording ? content.recordingId : null,
    voiceId,
    spokenAt: new Date().toISOString(),
  }
}

/** Returns null for a recording line whose `recording` no longer exists. */
export function getReplayContent(
  { kind, text, voiceId }: SpokenLine,
  recording: LibraryItem | undefined
): LineContent | null {
  if (kind !== 'recording') return { kind, text, voiceId }
  return recording ? getItemContent(recording) : null
}
