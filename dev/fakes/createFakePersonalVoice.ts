import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  PersonalVoice,
  PersonalVoiceAuthorization,
} from '@/services/personal-voice/PersonalVoice'
import { createFakeDevice } from './createFakeDevice'

export interface PersonalVoiceState {
  authorization: PersonalVoiceAuthorization
  /** The user's answer to the system prompt. */
  promptResponse: 'authorized' | 'denied'
  /** Whether the user has created a Personal Voice in the system settings. */
  hasVoice: boolean
}

export type FakePersonalVoice = PersonalVoice & StoreApi<PersonalVoiceState>

export function isPersonalVoiceListed(state: PersonalVoiceState): boolean {
  return state.authorization === 'authorized' && state.hasVoice
}

export function createFakePersonalVoice(
  device = createFakeDevice()
): FakePersonalVoice {
  const store = createStore<PersonalVoiceState>(() => ({
    authorization: device.platform === 'ios' ? 'undetermined' : 'unsupported',
    promptResponse: 'authorized',
    hasVoice: true,
  }))

  return {
    ...store,
    getAuthorization: () => Promise.resolve(store.getState().authorization),
    requestAuthorization: () => {
      const { authorization, promptResponse } = store.getState()
      if (authorization === 'undetermined') {
        store.setState({ authorization: promptResponse })
      }
      return Promise.resolve(store.getState().authorization)
    },
    openSettings: () => device.openSystemScreen('personalVoiceSettings'),
    subscribeToVoiceChanges: (listener) =>
      store.subscribe((state, previousState) => {
        if (
          isPersonalVoiceListed(state) !== isPersonalVoiceListed(previousState)
        ) {
          listener()
        }
      }),
  }
}
