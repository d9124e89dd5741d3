import { canInjectAudio } from '@/features/calls/callDelivery'
import type { CallPhase } from '@/features/calls/CallState'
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
  callPhase: CallPhase
): DeliveryStatus {
  if (platform === 'android') return 'android'
  if (audioStatus.injectionPermission === 'unsupported') return 'olderIos'
  if (audioStatus.injectionPermission !== 'granted') return 'needsSetup'
  if (callPhase === 'idle') return 'ready'
  if (!canInjectAudio(audioStatus)) return 'injectionUnavailable'
  return callPhase === 'joined' ? 'injecting' : 'ready'
}

export function isSpeakerRequired(status: DeliveryStatus): boolean {
  return status !== 'injecting' && status !== 'ready'
}
