import { milliseconds } from 'date-fns/milliseconds'
import type { Playback } from '@/features/playback/createPlayback'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { CallSessions } from './createCallSessions'

export const INACTIVITY_TIMEOUT_MS = milliseconds({ minutes: 30 })

/**
 * Ends a silent session that has no detected call. Nothing else would end it
 * if the user forgot to leave. The timeout is not part of its duration.
 */
export function startInactivityTimeout(
  sessions: CallSessions,
  playback: Playback
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined

  function cancelTimer(): void {
    clearTimeout(timer)
    timer = undefined
  }

  function updateTimer(): void {
    const { call, session } = sessions.store.getState()
    if (session && !call && !playback.store.getState().isPlaying) {
      const lastActivityAt = new Date().toISOString()
      timer ??= setTimeout(
        () => sessions.closeSession(lastActivityAt),
        INACTIVITY_TIMEOUT_MS
      )
    } else {
      cancelTimer()
    }
  }

  return combineSubscriptions(
    sessions.store.subscribe(updateTimer),
    playback.store.subscribe(updateTimer),
    cancelTimer
  )
}
