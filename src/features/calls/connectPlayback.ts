import type { Playback } from '@/features/playback/createPlayback'
import type { Services } from '@/services/Services'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { getCallDelivery } from './callDelivery'
import { getCallPhase } from './CallState'
import type { CallAudioMonitor } from './createCallAudioMonitor'
import type { CallSessions, SessionEvent } from './createCallSessions'

interface PlaybackConnection {
  services: Pick<Services, 'callObserver' | 'device'>
  audio: CallAudioMonitor
  playback: Playback
  sessions: CallSessions
}

/** Applies the call state to playback, and joins a call that the user speaks in. */
export function connectPlayback({
  services,
  audio,
  playback,
  sessions,
}: PlaybackConnection): Unsubscribe {
  let transcriptSessionId: string | null = null

  function updateCallOutput(): void {
    const phase = getCallPhase(sessions.store.getState())
    playback.setCallOutput({
      isInCall: phase !== 'idle',
      delivery:
        phase === 'joined'
          ? getCallDelivery(audio.store.getState(), services.device.platform)
          : 'local',
    })
  }

  function handleSessionEvent({ type, session }: SessionEvent): void {
    if (type === 'ended') {
      playback.stopPlayback()
    } else if (session.id !== transcriptSessionId) {
      transcriptSessionId = session.id
      playback.transcript.removeEndedLines()
    }
  }

  return combineSubscriptions(
    sessions.store.subscribe(updateCallOutput),
    audio.store.subscribe(updateCallOutput),
    sessions.subscribeToSessions(handleSessionEvent),
    playback.subscribeToEvents(({ type }) => {
      if (type === 'lineRequested' && sessions.store.getState().call)
        sessions.openSession('manual')
      // Polling stops in the background, where a hang-up may raise no event.
      if (type === 'stepEnded') services.callObserver.refreshCalls()
    })
  )
}
