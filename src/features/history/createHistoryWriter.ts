import type { CallSession } from '@/features/calls/CallState'
import type { SqlStatement } from '@/services/database/Database'
import type { HistoryConnection } from './createHistoryConnection'
import type { SpokenLine } from './HistorySession'
import {
  createDeleteStatements,
  createEndStatement,
  createLineStatements,
  createSessionStatement,
} from './historyStatements'
import { purgeDeletedText } from './purgeDeletedText'

export type HistoryChange =
  'sessionStarted' | 'lineAdded' | 'sessionEnded' | 'sessionsDeleted'

/** The `write` methods return at once and never throw. */
export interface HistoryWriter {
  writeStart: (session: CallSession) => void
  writeLine: (session: CallSession, line: SpokenLine) => void
  writeEnd: (session: CallSession, endedAt: string) => void
  /** A deleted session ignores later writes, so the rest of its call is not stored. */
  deleteSession: (sessionId: string) => Promise<void>
  /** Removes the file, so it also works when that is corrupt or the disk is full. */
  deleteAllSessions: () => Promise<void>
  /** Lets the deleted sessions be written again, from their next line. */
  clearDeletedIds: () => void
}

interface WriterListener {
  onChange: (change: HistoryChange) => void
  onWriteError: (error: unknown) => void
}

export function createHistoryWriter(
  { runOperation, deleteDatabase }: HistoryConnection,
  { onChange, onWriteError }: WriterListener
): HistoryWriter {
  const writtenIds = new Set<string>()
  const deletedIds = new Set<string>()

  function enqueueWrite(
    session: CallSession,
    change: HistoryChange,
    statements: SqlStatement[]
  ): void {
    writtenIds.add(session.id)
    runOperation(async (database) => {
      if (deletedIds.has(session.id)) return
      // Every write includes the session, in case an earlier write failed.
      await database.executeBatch([
        createSessionStatement(session),
        ...statements,
      ])
      onChange(change)
    }).catch(onWriteError)
  }

  function markDeleted(sessionIds: string[]): void {
    for (const sessionId of sessionIds) deletedIds.add(sessionId)
    onChange('sessionsDeleted')
  }

  async function deleteSession(sessionId: string): Promise<void> {
    await runOperation(async (database) => {
      await database.executeBatch(createDeleteStatements(sessionId))
      markDeleted([sessionId])
    })
    // The purge rewrites the whole file, so neither the caller nor the reads
    // that the listeners have just requested wait for it.
    runOperation(purgeDeletedText).catch(() => undefined)
  }

  async function deleteAllSessions(): Promise<void> {
    const sessionIds = [...writtenIds]
    await deleteDatabase()
    markDeleted(sessionIds)
  }

  return {
    writeStart: (session) => enqueueWrite(session, 'sessionStarted', []),
    writeLine: (session, line) =>
      enqueueWrite(
        session,
        'lineAdded',
        createLineStatements(session.id, line)
      ),
    writeEnd: (session, endedAt) =>
      enqueueWrite(session, 'sessionEnded', [
        createEndStatement(session.id, endedAt),
      ]),
    deleteSession,
    deleteAllSessions,
    clearDeletedIds: () => deletedIds.clear(),
  }
}
