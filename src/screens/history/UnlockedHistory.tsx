import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { SkeletonRows } from '@/components/SkeletonRows'
import { createSessionList } from '@/features/history/createSessionList'
import { useRuntime } from '@/runtime/RuntimeContext'
import { HistoryLayout } from './HistoryLayout'
import { NoSessionsState } from './NoSessionsState'
import { ReadFailureState } from './ReadFailureState'
import { SessionListView } from './SessionListView'
import { useDeletion } from './useDeletion'
import { useHistoryRefresh } from './useHistoryRefresh'

export function UnlockedHistory(): ReactElement {
  const { history } = useRuntime()
  const [list] = useState(() => createSessionList(history))
  const { sessions, readFailure } = useStore(list.store)
  const deletion = useDeletion()
  useHistoryRefresh(list.refreshSessions)

  function renderContent(): ReactElement {
    if (readFailure) {
      return (
        <ReadFailureState
          failure={readFailure}
          onRetry={list.refreshSessions}
        />
      )
    }
    if (!sessions) return <SkeletonRows />
    if (sessions.length === 0) return <NoSessionsState />
    return (
      <SessionListView
        sessions={sessions}
        onEndReached={() => void list.loadNextPage()}
        onDelete={deletion.dialog.open}
      />
    )
  }

  return (
    <HistoryLayout
      deletion={deletion}
      canDeleteAll={readFailure !== null || Boolean(sessions?.length)}
    >
      {renderContent()}
    </HistoryLayout>
  )
}
