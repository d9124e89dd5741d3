import type { Database } from '@/services/database/Database'
import type {
  HistorySession,
  SessionSummary,
  SpokenLine,
} from './HistorySession'

/** The last session of the previous page. */
export type SessionCursor = Pick<SessionSummary, 'id' | 'startedAt'>

const SELECT_SUMMARIES = `SELECT id, startedAt, endedAt, lineCount,
  coalesce(firstTypedText, firstText) AS excerpt FROM call_session`

/** Newest first. Reads `limit` index entries, whatever the size of the table. */
export function readSessionPage(
  database: Database,
  limit: number,
  cursor?: SessionCursor
): Promise<SessionSummary[]> {
  const filter = cursor
    ? 'WHERE startedAt <= ? AND (startedAt < ? OR id < ?)'
    : ''
  return database.executeQuery({
    sql: `${SELECT_SUMMARIES} ${filter} ORDER BY startedAt DESC, id DESC LIMIT ${limit}`,
    parameters: cursor && [cursor.startedAt, cursor.startedAt, cursor.id],
  })
}

export async function readSession(
  database: Database,
  sessionId: string
): Promise<HistorySession | null> {
  const [summary] = await database.executeQuery<SessionSummary>({
    sql: `${SELECT_SUMMARIES} WHERE id = ?`,
    parameters: [sessionId],
  })
  if (!summary) return null

  const lines = await database.executeQuery<SpokenLine>({
    sql: `SELECT id, kind, text, recordingId, voiceId, spokenAt FROM spoken_line
      WHERE sessionId = ? ORDER BY sequenceNumber`,
    parameters: [sessionId],
  })
  return { ...summary, lines }
}

export async function readRecentTexts(
  database: Database,
  limit: number
): Promise<string[]> {
  const rows = await database.executeQuery<{ text: string }>({
    sql: `SELECT text FROM spoken_line WHERE kind = 'typed'
      ORDER BY sequenceNumber DESC LIMIT ${limit}`,
  })
  return rows.map(({ text }) => text).reverse()
}
