import { v4 as createUuid } from 'uuid'
import type { AppLifecycle } from '@/services/app-lifecycle/AppLifecycle'
import { startForegroundPolling } from '@/services/app-lifecycle/startForegroundPolling'
import { combineSubscriptions, createEmitter } from '@/utils/subscriptions'
import type {
  AudioMode,
  AudioModeEvent,
  Spec,
} from '@modules/specs/NativeCallObserver'
import { subscribeToModuleEvent } from '@modules/subscribeToModuleEvent'
import type { CallObserver, ObservedCall } from './CallObserver'

/** Android: derives at most one call from the `AudioManager` mode. */
export function createAudioModeObserver(
  nativeModule: Spec,
  appLifecycle: AppLifecycle
): CallObserver {
  const emitter = createEmitter<ObservedCall[]>()
  let call: ObservedCall | null = null

  function applyMode(mode: AudioMode): void {
    call = getNextCall(call, mode)
    emitter.emit(call ? [call] : [])
  }

  // A call that starts while the user is in another app must not be auto-joined.
  function handleModeChange({ mode }: AudioModeEvent): void {
    if (call || appLifecycle.isInForeground()) applyMode(mode)
  }

  function refreshCalls(): void {
    // After a failed read the last report stands until the next poll.
    nativeModule.getAudioMode().then(applyMode, () => undefined)
  }

  return {
    subscribeToCalls: (listener) =>
      combineSubscriptions(
        emitter.subscribe(listener),
        subscribeToModuleEvent(
          nativeModule,
          'onAudioModeChange',
          handleModeChange
        ),
        // Before Android 12 there is no event.
        startForegroundPolling(appLifecycle, refreshCalls)
      ),
    refreshCalls,
  }
}

function getNextCall(
  call: ObservedCall | null,
  mode: AudioMode
): ObservedCall | null {
  if (mode === 'normal') return null
  return {
    id: call?.id ?? createUuid(),
    // A second call that rings does not disconnect the first.
    isConnected: mode === 'inCall' || (call?.isConnected ?? false),
    isOnHold: false,
  }
}
