import type { StoragePath } from '@/services/file-storage/FileStorage'

/** A mono file in `drafts`: m4a, or wav when the m4a is incomplete. */
export interface AudioClip {
  path: StoragePath
  durationSec: number
}

export interface RecorderProgress {
  durationSec: number
  /** Perceived input level, from 0 to 1. */
  level: number
}

export interface RecorderListener {
  /** Called about ten times a second. */
  onProgress: (progress: RecorderProgress) => void
  /** Capture was interrupted or failed. `stopRecording` keeps the clip. */
  onInterruption: () => void
}

export interface MicrophoneRecorder {
  /** Records until `stopRecording`; there is no maximum duration. */
  startRecording: (listener: RecorderListener) => Promise<void>
  stopRecording: () => Promise<AudioClip>
  /**
   * Turns audio left by a process that was killed while recording into
   * complete files in `drafts`. Skips a recording that is in progress.
   */
  recoverInterruptedRecordings: () => Promise<void>
}
