import type { Playback } from '@/features/playback/createPlayback'
import type { Premium } from '@/features/premium/createPremium'
import type { Settings } from '@/features/settings/createSettings'
import type { Voices } from '@/features/voices/createVoices'
import type { Services } from '@/services/Services'
import { createTapGuard } from '@/utils/createTapGuard'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { connectPlayback } from './connectPlayback'
import {
  createCallAudioMonitor,
  type CallAudioMonitor,
} from './createCallAudioMonitor'
import { createCallSessions, type CallSessions } from './createCallSessions'
import { startCallDetection } from './startCallDetection'
import { startInactivityTimeout } from './startInactivityTimeout'

/** Join and Leave share a position, so a repeated tap must not undo the first. */
const JOIN_LEAVE_CONTROL_ID = 'joinLeave'

export interface Calls extends Pick<
  CallSessions,
  'store' | 'subscribeToSessions'
> {
  audio: Omit<CallAudioMonitor, 'start'>
  /** Also works when no call is detected. */
  joinCall: () => void
  leaveCall: () => void
  start: () => Unsubscribe
}

interface CallsDependencies {
  services: Services
  playback: Playback
  premium: Premium
  settings: Settings
  voices: Voices
}

export function createCalls({
  services,
  playback,
  premium,
  settings,
  voices,
}: CallsDependencies): Calls {
  const { callAudio, crashReporter, wakeLock } = services
  const sessions = createCallSessions(crashReporter)
  const audio = createCallAudioMonitor(services)
  const acceptTap = createTapGuard()

  function applyAutoJoin(): void {
    const { call } = sessions.store.getState()
    const isEnabled =
      settings.store.getState().autoJoin && premium.store.getState().isPremium
    if (isEnabled && call && !call.wasLeft) sessions.openSession('auto')
  }

  function setJoined(isJoined: boolean): void {
    wakeLock.setKeepScreenOn(isJoined)
    callAudio.setBackgroundPlaybackEnabled(isJoined)
    voices.setCallJoined(isJoined)
  }

  return {
    store: sessions.store,
    subscribeToSessions: sessions.subscribeToSessions,
    audio,
    joinCall: () => {
      if (acceptTap(JOIN_LEAVE_CONTROL_ID)) sessions.openSession('manual')
    },
    leaveCall: () => {
      if (acceptTap(JOIN_LEAVE_CONTROL_ID)) sessions.closeSession()
    },
    start: () =>
      combineSubscriptions(
        // First, so that the listeners below still release what they hold.
        sessions.closeSession,
        sessions.subscribeToSessions(({ type }) =>
          setJoined(type === 'joined')
        ),
        connectPlayback({ services, audio, playback, sessions }),
        startInactivityTimeout(sessions, playback),
        audio.start(),
        settings.store.subscribe(applyAutoJoin),
        premium.store.subscribe(applyAutoJoin),
        startCallDetection(services, sessions, applyAutoJoin)
      ),
  }
}
