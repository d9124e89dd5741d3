import NativeCallAudio, {
  type AudioStatus,
} from '@modules/specs/NativeCallAudio'
import { subscribeToModuleEvent } from '@modules/subscribeToModuleEvent'
import type { CallAudio, CallAudioStatus } from './CallAudio'

export function createDeviceCallAudio(): CallAudio {
  return {
    getStatus: async () => toCallAudioStatus(await NativeCallAudio.getStatus()),
    subscribeToStatus: (listener) =>
      subscribeToModuleEvent(
        NativeCallAudio,
        'onStatusChange',
        (status: AudioStatus) => listener(toCallAudioStatus(status))
      ),
    subscribeToInterruptions: (listener) =>
      subscribeToModuleEvent(NativeCallAudio, 'onInterruption', listener),
    requestInjectionPermission: async () => {
      const status = await NativeCallAudio.requestInjectionPermission()
      return status.injectionPermission
    },
    openInjectionSettings: () => NativeCallAudio.openInjectionSettings(),
    setBackgroundPlaybackEnabled: (isEnabled) =>
      NativeCallAudio.setBackgroundPlaybackEnabled(isEnabled),
  }
}

function toCallAudioStatus(status: AudioStatus): CallAudioStatus {
  return {
    route: status.route,
    injectionPermission: status.injectionPermission,
    isInjectionAvailable: status.isInjectionAvailable,
    systemVolume: status.systemVolume,
  }
}
