import type CallKeep from 'react-native-callkeep'
import type { AppLifecycle } from '@/services/app-lifecycle/AppLifecycle'
import { startForegroundPolling } from '@/services/app-lifecycle/startForegroundPolling'
import { createMutex } from '@/utils/createMutex'
import { combineSubscriptions, createEmitter } from '@/utils/subscriptions'
import NativeCallAudio from '@modules/specs/NativeCallAudio'
import { subscribeToModuleEvent } from '@modules/subscribeToModuleEvent'
import type { CallObserver, ObservedCall } from './CallObserver'
import { type CallSignals, createCallTracker } from './createCallTracker'

/** iOS: polls CallKit, because callkeep has no event for another app's call. */
export function createCallKitObserver(
  appLifecycle: AppLifecycle
): CallObserver {
  const emitter = createEmitter<ObservedCall[]>()
  const trackCalls = createCallTracker()
  const runExclusive = createMutex()

  function refreshCalls(): void {
    // Reads run one at a time, so an older result never follows a newer one.
    runExclusive(readCallSignals).then(
      (signals) => emitter.emit(trackCalls(signals)),
      // A failed read is not a hang-up, so nothing is reported.
      () => undefined
    )
  }

  return {
    subscribeToCalls: (listener) =>
      combineSubscriptions(
        emitter.subscribe(listener),
        subscribeToModuleEvent(NativeCallAudio, 'onStatusChange', refreshCalls),
        startForegroundPolling(appLifecycle, refreshCalls)
      ),
    refreshCalls,
  }
}

async function readCallSignals(): Promise<CallSignals> {
  // CallKit lists a call before its audio starts. Read in this order, a CallKit
  // call that has just begun is not mistaken for an unlisted one.
  const { hasInjectableCall } = await NativeCallAudio.getStatus()
  const callKitCalls = await loadCallKeep().getCalls()
  return { hasInjectableCall, callKitCalls: callKitCalls ?? [] }
}

/** Loaded on first use, because callkeep is not linked on Android. */
function loadCallKeep(): typeof CallKeep {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const callKeepModule = require('react-native-callkeep') as {
    default: typeof CallKeep
  }
  return callKeepModule.default
}
