export type JoinMode = 'manual' | 'auto'

export interface CallSession {
  id: string
  startedAt: string
  joinMode: JoinMode
}

export interface DetectedCall {
  id: string
  /** When the app first saw the call connected. */
  connectedAt: string
  /** Joining the call again reopens this session. */
  session: CallSession | null
  /** A call that the user has left is offered again, but not auto-joined. */
  wasLeft: boolean
}

export interface CallState {
  call: DetectedCall | null
  /** The open session. It has no call when none was detected at Join. */
  session: CallSession | null
  /** Calls that may become active again, as after call waiting. */
  previousCalls: readonly DetectedCall[]
}

/** `ended` is a transition, reported as an event, after which one of these holds. */
export type CallPhase = 'idle' | 'detected' | 'joined'

export const INITIAL_CALL_STATE: CallState = {
  call: null,
  session: null,
  previousCalls: [],
}

export function getCallPhase({ call, session }: CallState): CallPhase {
  if (session) return 'joined'
  return call ? 'detected' : 'idle'
}
