import { createStore, type StoreApi } from 'zustand/vanilla'
import { createMutex } from '@/utils/createMutex'
import type { History } from './createHistory'
import { getHistoryFailure, type HistoryFailure } from './HistoryFailure'
import type { SessionSummary } from './HistorySession'

export const SESSION_PAGE_SIZE = 40

interface SessionListState {
  /** Newest first. Null until the first successful read. */
  sessions: SessionSummary[] | null
  hasNextPage: boolean
  /** Why the latest read failed. */
  readFailure: HistoryFailure | null
}

/** The pages of History that a list has loaded. Its methods never reject. */
interface SessionList {
  store: StoreApi<SessionListState>
  /** Reads the first page, or as many sessions as are loaded already. */
  refreshSessions: () => Promise<void>
  loadNextPage: () => Promise<void>
}

export function createSessionList(history: History): SessionList {
  const store = createStore<SessionListState>(() => ({
    sessions: null,
    hasNextPage: false,
    readFailure: null,
  }))
  const runExclusive = createMutex()

  async function appendPage(
    precedingSessions: SessionSummary[],
    limit: number
  ): Promise<void> {
    try {
      // The extra row only shows whether another page follows.
      const rows = await history.readSessionPage(
        limit + 1,
        precedingSessions.at(-1)
      )
      store.setState({
        sessions: [...precedingSessions, ...rows.slice(0, limit)],
        hasNextPage: rows.length > limit,
        readFailure: null,
      })
    } catch (error) {
      store.setState({ readFailure: getHistoryFailure(error) })
    }
  }

  return {
    store,
    refreshSessions: () =>
      runExclusive(() => {
        const loadedCount = store.getState().sessions?.length ?? 0
        const pageCount = Math.ceil(loadedCount / SESSION_PAGE_SIZE)
        return appendPage([], Math.max(pageCount, 1) * SESSION_PAGE_SIZE)
      }),
    loadNextPage: () =>
      runExclusive(async () => {
        const { sessions, hasNextPage } = store.getState()
        if (sessions && hasNextPage) {
          await appendPage(sessions, SESSION_PAGE_SIZE)
        }
      }),
  }
}
