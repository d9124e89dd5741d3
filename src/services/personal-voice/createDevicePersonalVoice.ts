import { Linking } from 'react-native'
import NativePersonalVoice from '@modules/specs/NativePersonalVoice'
import { subscribeToModuleEvent } from '@modules/subscribeToModuleEvent'
import type { PersonalVoice } from './PersonalVoice'

const UNSUPPORTED_PERSONAL_VOICE: PersonalVoice = {
  getAuthorization: () => Promise.resolve('unsupported'),
  requestAuthorization: () => Promise.resolve('unsupported'),
  openSettings: () => Linking.openSettings(),
  subscribeToVoiceChanges: () => () => undefined,
}

export function createDevicePersonalVoice(): PersonalVoice {
  const nativeModule = NativePersonalVoice
  if (!nativeModule) return UNSUPPORTED_PERSONAL_VOICE

  return {
    getAuthorization: () => nativeModule.getAuthorization(),
    requestAuthorization: () => nativeModule.requestAuthorization(),
    openSettings: () => nativeModule.openSettings(),
    subscribeToVoiceChanges: (listener) =>
      subscribeToModuleEvent(nativeModule, 'onVoicesChange', listener),
  }
}
