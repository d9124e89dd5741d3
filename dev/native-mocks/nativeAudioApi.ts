import { NativeModules } from 'react-native'

// The native half of react-native-audio-api that its clients share.

type EventHandler = (event: object) => void

const subscriptions = new Map<string, { name: string; handler: EventHandler }>()
let subscriptionCount = 0

export const nativeAudioApi = {
  isManagingSession: true,
  isObservingInterruptions: false,
  createContext: (): object => ({}),
  createRecorder: (): object => ({}),
  /** Returns null for an unreadable file. */
  probeDuration: (() => null) as (absolutePath: string) => number | null,
}

export function clearAudioSubscriptions(): void {
  subscriptions.clear()
}

export function emitAudioEvent(name: string, event: object): void {
  for (const subscription of [...subscriptions.values()]) {
    if (subscription.name === name) subscription.handler(event)
  }
}

export function emitToSubscription(subscriptionId: string): void {
  subscriptions.get(subscriptionId)?.handler({})
}

const JSI_BINDINGS = {
  createAudioContext: () => nativeAudioApi.createContext(),
  createAudioRecorder: () => nativeAudioApi.createRecorder(),
  createAudioFileUtils: () => ({
    probeDuration: (path: string) =>
      Promise.resolve(nativeAudioApi.probeDuration(path)),
  }),
  AudioEventEmitter: {
    addAudioEventListener: (name: string, handler: EventHandler) => {
      const id = String(++subscriptionCount)
      subscriptions.set(id, { name, handler })
      return id
    },
    removeAudioEventListener: (_name: string, id: string) =>
      subscriptions.delete(id),
  },
}

NativeModules.AudioAPIModule = {
  install: () => Object.assign(globalThis, JSI_BINDINGS),
  getDevicePreferredSampleRate: () => 48_000,
  disableSessionManagement: () => {
    nativeAudioApi.isManagingSession = false
  },
  observeAudioInterruptions: (_focusType: string, isEnabled: boolean) => {
    nativeAudioApi.isObservingInterruptions = isEnabled
  },
}
