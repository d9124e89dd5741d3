import type { AudioContext } from 'react-native-audio-api'
import { loadAudioApi } from '@/services/audio-output/loadAudioApi'

/** The caller serializes its calls: natively they run on a thread pool. */
interface PlaybackEngine {
  /** Resolves to null when the output device cannot be started. */
  resumeContext: () => Promise<AudioContext | null>
  suspendContext: () => Promise<void>
}

/** Reuses one context, because each one creates a worklet runtime. */
export function createPlaybackEngine(): PlaybackEngine {
  let context: AudioContext | null = null

  async function resumeOrDiscardContext(): Promise<AudioContext | null> {
    const candidate = context ?? new (loadAudioApi().AudioContext)()
    try {
      // Starting a node ignores a driver failure; only `resume` reports it.
      await candidate.resume()
      context = candidate
    } catch {
      context = null
      await candidate.close()
    }
    return context
  }

  return {
    // An Android stream whose route changed while suspended never restarts,
    // so the second attempt uses a new context.
    resumeContext: async () =>
      (await resumeOrDiscardContext()) ?? resumeOrDiscardContext(),
    suspendContext: async () => {
      await context?.suspend()
    },
  }
}
