import type { CallSession } from '@/features/calls/CallState'
import type { SqlStatement } from '@/services/database/Database'
import type { SpokenLine } from './HistorySession'

const MAX_EXCERPT_LENGTH = 160

/** Changes nothing when the session is already stored, as after a rejoin. */
export function createSessionStatement({
  id,
  joinMode,
  startedAt,
}: CallSession): SqlStatement {
  return {
    sql: 'INSERT OR IGNORE INTO call_session (id, joinMode, startedAt, endedAt) VALUES (?, ?, ?, ?)',
    parameters: [id, joinMode, startedAt, startedAt],
  }
}

/**
 * Each line also advances `endedAt`, so the session of a killed process is
 * already closed at its last line and the next launch has nothing to repair.
 */
export function createLineStatements(
  sessionId: string,
  { id, kind, text, recordingId, voiceId, spokenAt }: SpokenLine
): SqlStatement[] {
  return [
    {
      sql: `INSERT INTO spoken_line (id, sessionId, kind, text, recordingId, voiceId, spokenAt)
        VALUES (?, ?, ?, ?, ?, ?, ?)`,
      parameters: [id, sessionId, kind, text, recordingId, voiceId, spokenAt],
    },
    {
      sql: `UPDATE call_session SET
          lineCount = lineCount + 1,
          endedAt = max(endedAt, ?),
          firstText = coalesce(firstText, substr(?, 1, ${MAX_EXCERPT_LENGTH})),
          firstTypedText = coalesce(firstTypedText, substr(?, 1, ${MAX_EXCERPT_LENGTH}))
        WHERE id = ?`,
      parameters: [spokenAt, text, kind === 'typed' ? text : null, sessionId],
    },
  ]
}

export function createEndStatement(
  sessionId: string,
  endedAt: string
): SqlStatement {
  return {
    sql: 'UPDATE call_session SET endedAt = max(endedAt, ?) WHERE id = ?',
    parameters: [endedAt, sessionId],
  }
}

export function createDeleteStatements(sessionId: string): SqlStatement[] {
  return [
    'DELETE FROM spoken_line WHERE sessionId = ?',
    'DELETE FROM call_session WHERE id = ?',
  ].map((sql) => ({ sql, parameters: [sessionId] }))
}
