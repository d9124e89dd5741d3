import type { Pronunciation } from '@/features/settings/settingsSchema'
import type { OutputFailure } from '@/services/audio-output/AudioOutput'
import type { StoragePath } from '@/services/file-storage/FileStorage'

export interface TextContent {
  kind: 'typed' | 'phrase'
  text: string
  /** Absent for the voice in use; null for the system default voice. */
  voiceId?: string | null
  /** Scales the user's rate for this line only. */
  rateMultiplier?: number
  /** Replaces the user's pronunciation list for this text only. */
  pronunciations?: readonly Pronunciation[]
}

export interface RecordingContent {
  kind: 'recording'
  recordingId: string
  title: string
  path: StoragePath
  durationSec: number
}

export type LineContent = TextContent | RecordingContent

export type LineFailure = OutputFailure | 'timeout'

export type LineOutcome =
  { status: 'spoken' | 'stopped' } | { status: 'failed'; failure: LineFailure }

export type LineProgress = { status: 'queued' | 'speaking' } | LineOutcome

/** One entry of the transcript. */
export type Line = LineProgress & {
  id: string
  content: LineContent
  createdAt: string
}
