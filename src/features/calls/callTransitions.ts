import type { ObservedCall } from '@/services/call-observer/CallObserver'
import type { CallSession, CallState, DetectedCall } from './CallState'

const MAX_PREVIOUS_CALL_COUNT = 8

/** Prefers a call that is not on hold, then the current one. */
function selectActiveCallId(
  calls: readonly ObservedCall[],
  currentId?: string
): string | undefined {
  const connectedCalls = calls.filter(({ isConnected }) => isConnected)
  const audibleCalls = connectedCalls.filter(({ isOnHold }) => !isOnHold)
  const candidates = audibleCalls.length > 0 ? audibleCalls : connectedCalls
  return (candidates.find(({ id }) => id === currentId) ?? candidates[0])?.id
}

/** Returns `state` itself when the active call has not changed. */
export function applyObservedCalls(
  state: CallState,
  calls: readonly ObservedCall[],
  now: string
): CallState {
  const id = selectActiveCallId(calls, state.call?.id)
  if (id === state.call?.id) return state

  const knownCalls = state.call
    ? [...state.previousCalls, state.call]
    : state.previousCalls
  const previousCalls = knownCalls
    .filter((call) => call.id !== id)
    .slice(-MAX_PREVIOUS_CALL_COUNT)
  if (id === undefined) return { call: null, session: null, previousCalls }

  const newCall: DetectedCall = {
    id,
    connectedAt: now,
    session: null,
    wasLeft: false,
  }
  const call = knownCalls.find((knownCall) => knownCall.id === id) ?? newCall
  // A session joined with no call adopts this one. Any other session ends.
  const session = state.call ? null : state.session
  return {
    call: { ...call, session: session ?? call.session },
    session,
    previousCalls,
  }
}

export function applyJoin(state: CallState, session: CallSession): CallState {
  return {
    ...state,
    session,
    call: state.call && { ...state.call, session, wasLeft: false },
  }
}

export function applyLeave(state: CallState): CallState {
  if (!state.session) return state
  return {
    ...state,
    session: null,
    call: state.call && { ...state.call, wasLeft: true },
  }
}
