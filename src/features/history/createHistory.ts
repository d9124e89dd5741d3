import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Database } from '@/services/database/Database'
import type { Services } from '@/services/Services'
import { createEmitter, type Unsubscribe } from '@/utils/subscriptions'
import { createHistoryConnection } from './createHistoryConnection'
import {
  createHistoryWriter,
  type HistoryChange,
  type HistoryWriter,
} from './createHistoryWriter'
import { getHistoryFailure, type HistoryFailure } from './HistoryFailure'
import {
  readRecentTexts,
  readSession,
  readSessionPage,
  type SessionCursor,
} from './historyQueries'
import type { HistorySession, SessionSummary } from './HistorySession'
import {
  startSessionCapture,
  type CaptureDependencies,
} from './startSessionCapture'

export interface HistoryState {
  /** Why part of a call was not stored. It stays set until dismissed. */
  writeFailure: HistoryFailure | null
}

/**
 * A read sees every line that started before it. Without Premium the `read`
 * methods find nothing, while `hasSessions` and deletion still work.
 */
export interface History extends Pick<
  HistoryWriter,
  'deleteSession' | 'deleteAllSessions'
> {
  store: StoreApi<HistoryState>
  hasSessions: () => Promise<boolean>
  /** Newest first, starting after `cursor`. */
  readSessionPage: (
    limit: number,
    cursor?: SessionCursor
  ) => Promise<SessionSummary[]>
  readSession: (sessionId: string) => Promise<HistorySession | null>
  /** The text of the latest `maxCount` typed lines, oldest first. */
  readRecentTexts: (maxCount: number) => Promise<string[]>
  dismissWriteFailure: () => void
  /** Called after the change is committed. */
  subscribeToChanges: (listener: (change: HistoryChange) => void) => Unsubscribe
  start: () => Unsubscribe
}

interface HistoryDependencies extends CaptureDependencies {
  services: Pick<Services, 'databaseProvider'>
}

export function createHistory(dependencies: HistoryDependencies): History {
  const { services, premium } = dependencies
  const store = createStore<HistoryState>(() => ({ writeFailure: null }))
  const changes = createEmitter<HistoryChange>()
  const connection = createHistoryConnection(services.databaseProvider)
  const writer = createHistoryWriter(connection, {
    onChange: changes.emit,
    onWriteError: (error) =>
      store.setState({ writeFailure: getHistoryFailure(error) }),
  })

  function readIfPremium<Result>(
    read: (database: Database) => Promise<Result>,
    emptyResult: Result
  ): Promise<Result> {
    return premium.store.getState().isPremium
      ? connection.runOperation(read)
      : Promise.resolve(emptyResult)
  }

  function dismissWriteFailure(): void {
    store.setState({ writeFailure: null })
  }

  return {
    store,
    hasSessions: () =>
      connection.runOperation(
        async (database) => (await readSessionPage(database, 1)).length > 0
      ),
    readSessionPage: (limit, cursor) =>
      readIfPremium((database) => readSessionPage(database, limit, cursor), []),
    readSession: (sessionId) =>
      readIfPremium((database) => readSession(database, sessionId), null),
    readRecentTexts: (maxCount) =>
      readIfPremium((database) => readRecentTexts(database, maxCount), []),
    deleteSession: writer.deleteSession,
    deleteAllSessions: () =>
      writer.deleteAllSessions().then(dismissWriteFailure),
    dismissWriteFailure,
    subscribeToChanges: changes.subscribe,
    start: () => startSessionCapture(dependencies, writer),
  }
}
