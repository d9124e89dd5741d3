import { v4 as createUuid } from 'uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ObservedCall } from '@/services/call-observer/CallObserver'
import type { CrashReporter } from '@/services/crash-reporter/CrashReporter'
import { createEmitter, type Unsubscribe } from '@/utils/subscriptions'
import {
  getCallPhase,
  INITIAL_CALL_STATE,
  type CallSession,
  type CallState,
  type JoinMode,
} from './CallState'
import { applyJoin, applyLeave, applyObservedCalls } from './callTransitions'

interface SessionJoinedEvent {
  type: 'joined'
  session: CallSession
  /** How this join happened; `session.joinMode` describes the first one. */
  joinMode: JoinMode
  /** True when an ended session is reopened, with its id, for the same call. */
  isRejoin: boolean
}

interface SessionEndedEvent {
  type: 'ended'
  session: CallSession
  endedAt: string
}

export type SessionEvent = SessionJoinedEvent | SessionEndedEvent

/**
 * The call state machine. Events are emitted after the store has changed.
 * `endedAt` backdates the end of a session, and defaults to the current time.
 */
export interface CallSessions {
  store: StoreApi<CallState>
  setObservedCalls: (calls: readonly ObservedCall[], endedAt?: string) => void
  openSession: (joinMode: JoinMode) => void
  closeSession: (endedAt?: string) => void
  subscribeToSessions: (listener: (event: SessionEvent) => void) => Unsubscribe
}

export function createCallSessions(crashReporter: CrashReporter): CallSessions {
  const store = createStore<CallState>(() => INITIAL_CALL_STATE)
  const events = createEmitter<SessionEvent>()

  function setState(state: CallState, endedAt?: string): void {
    const previousState = store.getState()
    if (state === previousState) return

    store.setState(state)
    if (previousState.session && !state.session) {
      crashReporter.addCallBreadcrumb('ended')
      events.emit({
        type: 'ended',
        session: previousState.session,
        endedAt: endedAt ?? new Date().toISOString(),
      })
    }
    crashReporter.addCallBreadcrumb(getCallPhase(state))
  }

  function openSession(joinMode: JoinMode): void {
    const state = store.getState()
    if (state.session) return

    const now = new Date().toISOString()
    const previousSession = state.call?.session
    const session = previousSession ?? {
      id: createUuid(),
      startedAt: now,
      joinMode,
    }
    setState(applyJoin(state, session))
    events.emit({
      type: 'joined',
      session,
      joinMode,
      isRejoin: session === previousSession,
    })
  }

  return {
    store,
    setObservedCalls: (calls, endedAt) =>
      setState(
        applyObservedCalls(store.getState(), calls, new Date().toISOString()),
        endedAt
      ),
    openSession,
    closeSession: (endedAt) => setState(applyLeave(store.getState()), endedAt),
    subscribeToSessions: events.subscribe,
  }
}
