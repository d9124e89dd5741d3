import type { AudioDelivery } from '@/services/audio-output/AudioOutput'
import type { CallAudioStatus } from '@/services/call-audio/CallAudio'
import type { DevicePlatform } from '@/services/device/Device'

export function canInjectAudio({
  injectionPermission,
  isInjectionAvailable,
}: CallAudioStatus): boolean {
  return injectionPermission === 'granted' && isInjectionAvailable
}

/** Returns the best way that this device has to reach the other party. */
export function getCallDelivery(
  status: CallAudioStatus,
  platform: DevicePlatform
): AudioDelivery {
  if (canInjectAudio(status)) return 'injection'
  return platform === 'ios' ? 'uplink' : 'local'
}
