import NativeCallAudio from '@modules/specs/NativeCallAudio'
import type { AudioDelivery } from './AudioOutput'

export type PlaybackClient = 'speech' | 'file'

export interface AudioSession {
  /** Returns false when no audio can play. Preempts a recording. */
  beginPlayback: (client: PlaybackClient, delivery: AudioDelivery) => boolean
  /** The session stays active, so that the next line starts sooner. */
  endPlayback: (client: PlaybackClient) => void
  /** Returns false when the microphone is unavailable. */
  beginRecording: (onPreempt: () => void) => boolean
  endRecording: () => void
  isIdle: () => boolean
}

/** Tracks which services are using the one native audio session. */
export function createAudioSession(): AudioSession {
  const playbackClients = new Set<PlaybackClient>()
  let preemptRecording: (() => void) | null = null

  return {
    beginPlayback: (client, delivery) => {
      preemptRecording?.()
      const isActive = NativeCallAudio.activatePlaybackSession(
        delivery === 'injection'
      )
      if (isActive) playbackClients.add(client)
      return isActive
    },
    endPlayback: (client) => {
      playbackClients.delete(client)
    },
    beginRecording: (onPreempt) => {
      if (!NativeCallAudio.activateRecordingSession()) return false
      playbackClients.clear()
      preemptRecording = onPreempt
      return true
    },
    endRecording: () => {
      preemptRecording = null
      if (playbackClients.size === 0) NativeCallAudio.deactivateSession()
    },
    isIdle: () => playbackClients.size === 0 && preemptRecording === null,
  }
}
