import { Platform } from 'react-native'
import { shallow } from 'zustand/vanilla/shallow'
import { createDeviceAppLifecycle } from '@/services/app-lifecycle/createDeviceAppLifecycle'
import { startForegroundPolling } from '@/services/app-lifecycle/startForegroundPolling'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import NativeCallAudio, {
  type AudioStatus,
} from '@modules/specs/NativeCallAudio'
import { subscribeToModuleEvent } from '@modules/subscribeToModuleEvent'
import type { CallAudio, CallAudioStatus } from './CallAudio'

/** Earlier Android versions report no switch between earpiece and speaker. */
const MIN_ROUTE_EVENT_API_LEVEL = 31

export function createDeviceCallAudio(): CallAudio {
  return {
    getStatus: async () => toCallAudioStatus(await NativeCallAudio.getStatus()),
    subscribeToStatus,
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

function subscribeToStatus(
  listener: (status: CallAudioStatus) => void
): Unsubscribe {
  let previousStatus: AudioStatus | null = null

  function reportChange(status: AudioStatus): void {
    if (shallow(previousStatus, status)) return
    previousStatus = status
    listener(toCallAudioStatus(status))
  }

  const unsubscribe = subscribeToModuleEvent(
    NativeCallAudio,
    'onStatusChange',
    reportChange
  )
  const needsPolling =
    Platform.OS === 'android' && Platform.Version < MIN_ROUTE_EVENT_API_LEVEL
  if (!needsPolling) return unsubscribe

  return combineSubscriptions(
    unsubscribe,
    startForegroundPolling(createDeviceAppLifecycle(), () => {
      // After a failed read the last report stands until the next poll.
      NativeCallAudio.getStatus().then(reportChange, () => undefined)
    })
  )
}

function toCallAudioStatus(status: AudioStatus): CallAudioStatus {
  return {
    route: status.route,
    injectionPermission: status.injectionPermission,
    isInjectionAvailable: status.isInjectionAvailable,
    systemVolume: status.systemVolume,
  }
}
