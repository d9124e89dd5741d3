import type { CallSession } from '@/features/calls/CallState'
import type { SqlStatement } from '@/services/database/Database'
import type { HistoryConnection } from './createHistoryConnection'
import type { SpokenLine } from './HistorySession'
import {
  createDeleteStatements,
  createEndStatement,
  createLineStatements,
  createSessionStatement,
  DELETE_ALL_STATEMENTS,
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
  deleteAllSessions: () => Promise<void>
  /** Lets the deleted sessions be written again, from their next line. */
  clearDeletedIds: () => void
}

interface WriterListener {
  onChange: (change: HistoryChange) => void
  onWriteError: (error: unknown) => void
}

export function createHistoryWriter(
  { runOperation }: HistoryConnection,
  { onChange, onWriteError }: WriterListener
): HistoryWriter {
  const writtenIds = new Set<string>()
  const deletedIds = new Set<string>()

  function enqueueWrite(
    session: CallSession,
    change: HistoryChange,
    statements: SqlStatement[]
  ): void {
    runOperation(async (database) => {
      if (deletedIds.has(session.id)) return
      writtenIds.add(session.id)
      // Every write includes the session, in case an earlier write failed.
      await database.executeBatch([
        createSessionStatement(session),
        ...statements,
      ])
      onChange(change)
    }).catch(onWriteError)
  }

  async function deleteSessions(
    statements: SqlStatement[],
    sessionIds: Iterable<string>
  ): Promise<void> {
    await runOperation(async (database) => {
      await database.executeBatch(statements)
      for (const sessionId of sessionIds) deletedIds.add(sessionId)
      onChange('sessionsDeleted')
    })
    // A separate operation, so that the listeners' reads do not wait for it.
    await runOperation(purgeDeletedText)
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
    deleteSession: (sessionId) =>
      deleteSessions(createDeleteStatements(sessionId), [sessionId]),
    deleteAllSessions: () => deleteSessions(DELETE_ALL_STATEMENTS, writtenIds),
    clearDeletedIds: () => deletedIds.clear(),
  }
}
