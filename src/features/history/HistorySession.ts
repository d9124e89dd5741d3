import type { LineContent } from '@/features/playback/Line'

export interface SessionSummary {
  id: string
  startedAt: string
  /** Until the session ends, this is the time of its last line. */
  endedAt: string
  lineCount: number
  /**
   * The start of the first typed line, or else of the first line: most calls
   * open with the same Greeting. Null for a session with no lines.
   */
  excerpt: string | null
}

export interface SpokenLine {
  id: string
  kind: LineContent['kind']
  /** The words as spoken, or the title that a recording had at the time. */
  text: string
  recordingId: string | null
  /** Null is the system default voice. */
  voiceId: string | null
  spokenAt: string
}

export interface HistorySession extends SessionSummary {
  /** In the order spoken. */
  lines: SpokenLine[]
}
