import { canInjectAudio } from '@/features/calls/callDelivery'
import type { CallAudioStatus } from '@/services/call-audio/CallAudio'
import type { DevicePlatform } from '@/services/device/Device'

export type DeliveryStatus =
  | 'injecting'
  | 'ready'
  | 'injectionUnavailable'
  | 'needsSetup'
  | 'olderIos'
  | 'android'

export function getDeliveryStatus(
  audioStatus: CallAudioStatus,
  platform: DevicePlatform,
  isInCall: boolean
): DeliveryStatus {
  if (platform === 'android') return 'android'
  if (audioStatus.injectionPermission === 'unsupported') return 'olderIos'
  if (audioStatus.injectionPermission !== 'granted') return 'needsSetup'
  if (!isInCall) return 'ready'
  return canInjectAudio(audioStatus) ? 'injecting' : 'injectionUnavailable'
}

export function isSpeakerRequired(status: DeliveryStatus): boolean {
  return status !== 'injecting' && status !== 'ready'
}
