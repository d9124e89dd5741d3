import { v4 as createUuid } from 'uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  CallObserver,
  ObservedCall,
} from '@/services/call-observer/CallObserver'
import { createFakeDevice } from './createFakeDevice'
import { subscribeWithInitialState } from './subscribeWithInitialState'

export interface CallObserverState {
  calls: ObservedCall[]
}

/** `callId` defaults to the most recent call. */
export interface FakeCallObserver
  extends CallObserver, StoreApi<CallObserverState> {
  /** Adds a call that is not answered yet, and returns its id. */
  ringCall: () => string
  /** Answers the ringing call, or adds a connected one. Holds any others. */
  connectCall: () => string
  holdCall: (callId?: string) => void
  resumeCall: (callId?: string) => void
  endCall: (callId?: string) => void
  /** Reports the unchanged list of calls again. */
  repeatEvent: () => void
}

export function createFakeCallObserver(
  device = createFakeDevice()
): FakeCallObserver {
  const store = createStore<CallObserverState>(() => ({ calls: [] }))
  const getCalls = (): ObservedCall[] => store.getState().calls
  const getLatestCallId = (): string | undefined => getCalls().at(-1)?.id

  function setOnHold(isOnHold: boolean, callId = getLatestCallId()): void {
    store.setState({
      calls: getCalls().map((call) =>
        call.id === callId ? { ...call, isOnHold } : call
      ),
    })
  }

  function repeatEvent(): void {
    store.setState({ calls: getCalls().map((call) => ({ ...call })) })
  }

  /** Android's audio mode shows neither a second call nor a hold. */
  function getObservableCalls(): ObservedCall[] {
    return device.platform === 'android'
      ? getCalls()
          .slice(0, 1)
          .map((call) => ({ ...call, isOnHold: false }))
      : getCalls()
  }

  return {
    ...store,
    subscribeToCalls: (listener) =>
      subscribeWithInitialState(store, () => listener(getObservableCalls())),
    refreshCalls: () => void Promise.resolve().then(repeatEvent),
    ringCall: () => {
      const call = { id: createUuid(), isConnected: false, isOnHold: false }
      store.setState({ calls: [...getCalls(), call] })
      return call.id
    },
    connectCall: () => {
      const id =
        getCalls().find((call) => !call.isConnected)?.id ?? createUuid()
      const heldCalls = getCalls()
        .filter((call) => call.isConnected)
        .map((call) => ({ ...call, isOnHold: true }))
      store.setState({
        calls: [...heldCalls, { id, isConnected: true, isOnHold: false }],
      })
      return id
    },
    holdCall: (callId) => setOnHold(true, callId),
    resumeCall: (callId) => setOnHold(false, callId),
    endCall: (callId = getLatestCallId()) =>
      store.setState({ calls: getCalls().filter(({ id }) => id !== callId) }),
    repeatEvent,
  }
}
