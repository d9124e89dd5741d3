import {
  check,
  openSettings,
  type Permission,
  type PermissionStatus,
  request,
} from 'react-native-permissions'
import type { DevicePlatform } from '@/services/device/Device'
import type { MicrophonePermission, Permissions } from './Permissions'

const MICROPHONE_PERMISSIONS: Record<DevicePlatform, Permission> = {
  ios: 'ios.permission.MICROPHONE',
  android: 'android.permission.RECORD_AUDIO',
}

/** The library's `denied` means that the permission can still be requested. */
const CHECK_RESULTS: Record<PermissionStatus, MicrophonePermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
}

export function createDevicePermissions(platform: DevicePlatform): Permissions {
  const permission = MICROPHONE_PERMISSIONS[platform]
  return {
    getMicrophonePermission: async () => CHECK_RESULTS[await check(permission)],
    requestMicrophonePermission: async () =>
      (await request(permission)) === 'granted' ? 'granted' : 'denied',
    openAppSettings: () => openSettings('application'),
  }
}
