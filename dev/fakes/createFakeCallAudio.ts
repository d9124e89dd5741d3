import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import type {
  CallAudio,
  CallAudioStatus,
} from '@/services/call-audio/CallAudio'
import { combineSubscriptions, createEmitter } from '@/utils/subscriptions'
import { createFakeCallObserver } from './createFakeCallObserver'
import { createFakeDevice } from './createFakeDevice'

export interface CallAudioState extends Omit<
  CallAudioStatus,
  'isInjectionAvailable'
> {
  /** The user's answer to the system prompt. */
  promptResponse: 'granted' | 'denied'
  /** False for a calling app that does not accept injected audio. */
  isInjectionAccepted: boolean
  isBackgroundPlaybackEnabled: boolean
}

export interface FakeCallAudio extends CallAudio, StoreApi<CallAudioState> {
  emitInterruption: () => void
}

export function createFakeCallAudio(
  device = createFakeDevice(),
  callObserver = createFakeCallObserver(device)
): FakeCallAudio {
  const interruptions = createEmitter()
  const store = createStore<CallAudioState>(() => ({
    route: 'speaker',
    systemVolume: 0.8,
    injectionPermission:
      device.platform === 'ios' ? 'undetermined' : 'unsupported',
    promptResponse: 'granted',
    isInjectionAccepted: true,
    isBackgroundPlaybackEnabled: false,
  }))

  function readStatus(): CallAudioStatus {
    const { route, systemVolume, injectionPermission, isInjectionAccepted } =
      store.getState()
    const isInjectionAvailable =
      injectionPermission !== 'unsupported' &&
      isInjectionAccepted &&
      callObserver.getState().calls.some((call) => call.isConnected)
    return { route, systemVolume, injectionPermission, isInjectionAvailable }
  }

  return {
    ...store,
    getStatus: () => Promise.resolve(readStatus()),
    subscribeToStatus: (listener) => {
      let previousStatus = readStatus()
      const reportChange = (): void => {
        const status = readStatus()
        if (shallow(status, previousStatus)) return
        previousStatus = status
        listener(status)
      }
      return combineSubscriptions(
        store.subscribe(reportChange),
        callObserver.subscribe(reportChange)
      )
    },
    subscribeToInterruptions: interruptions.subscribe,
    requestInjectionPermission: () => {
      const { injectionPermission, promptResponse } = store.getState()
      if (injectionPermission === 'undetermined') {
        store.setState({ injectionPermission: promptResponse })
      }
      return Promise.resolve(store.getState().injectionPermission)
    },
    openInjectionSettings: () => device.openSystemScreen('injectionSettings'),
    setBackgroundPlaybackEnabled: (isBackgroundPlaybackEnabled) =>
      store.setState({ isBackgroundPlaybackEnabled }),
    emitInterruption: interruptions.emit,
  }
}
