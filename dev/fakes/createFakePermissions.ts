import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  MicrophonePermission,
  Permissions,
} from '@/services/permissions/Permissions'
import { createFakeDevice } from './createFakeDevice'

export interface PermissionsState {
  microphonePermission: MicrophonePermission
  /** The user's answer to the system prompt. */
  promptResponse: 'granted' | 'denied'
  requestCount: number
}

export type FakePermissions = Permissions & StoreApi<PermissionsState>

export function createFakePermissions(
  device = createFakeDevice()
): FakePermissions {
  const store = createStore<PermissionsState>(() => ({
    microphonePermission: 'undetermined',
    promptResponse: 'granted',
    requestCount: 0,
  }))

  return {
    ...store,
    getMicrophonePermission: () => {
      const { microphonePermission } = store.getState()
      const isDenialUnreported =
        device.platform === 'android' && microphonePermission === 'denied'
      return Promise.resolve(
        isDenialUnreported ? 'undetermined' : microphonePermission
      )
    },
    requestMicrophonePermission: () => {
      const { microphonePermission, promptResponse, requestCount } =
        store.getState()
      const result =
        microphonePermission === 'undetermined'
          ? promptResponse
          : microphonePermission
      store.setState({
        microphonePermission: result,
        requestCount: requestCount + 1,
      })
      return Promise.resolve(result)
    },
    openAppSettings: () => device.openSystemScreen('appSettings'),
  }
}
