import type { StoreApi } from 'zustand/vanilla'
import type { Premium } from '@/features/premium/createPremium'
import type { Services } from '@/services/Services'
import type { Unsubscribe } from '@/utils/subscriptions'
import type { Drafts } from '../createDrafts'
import type { Draft } from '../Draft'
import type { MeterState } from './createRecorderMeter'

type CapturePhase = 'idle' | 'starting' | 'recording' | 'stopping'

export type StopReason =
  'user' | 'limit' | 'interruption' | 'background' | 'call'

export interface RecorderFailure {
  operation: 'start' | 'stop'
  isStorageFull: boolean
}

export interface RecorderState {
  phase: CapturePhase
  /** The clip under review. It remains while its replacement is recorded. */
  draft: Draft | null
  stopReason: StopReason | null
  failure: RecorderFailure | null
  isMicrophoneDenied: boolean
}

/** One visit to the Recorder. A failure to start or stop is in `store`. */
export interface Recorder {
  store: StoreApi<RecorderState>
  meterStore: StoreApi<MeterState>
  /** The current draft is discarded only once a complete clip replaces it. */
  startRecording: () => Promise<void>
  /** Resolves to null when nothing was being recorded, or the stop failed. */
  stopRecording: (reason: StopReason) => Promise<Draft | null>
  /** Tries again to obtain the clip after a failed stop. */
  retryStop: () => Promise<void>
  /** Deletes the recording in progress if there is one, or else the draft. */
  discardRecording: () => Promise<void>
  /** Unsubscribing keeps a recording in progress, or a failed stop, as a draft. */
  start: () => Unsubscribe
}

export interface RecorderDependencies {
  services: Pick<
    Services,
    'appLifecycle' | 'microphoneRecorder' | 'permissions' | 'wakeLock'
  >
  premium: Premium
  drafts: Drafts
  stopPlayback: () => void
  isInCall: () => boolean
  subscribeToCallChanges: (listener: () => void) => Unsubscribe
}
