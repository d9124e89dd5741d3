import type { UtteranceListener } from '@/services/speech-synthesizer/SpeechSynthesizer'
import type { TextRange } from '@/utils/TextRange'
import type { LineFailure } from './Line'

/** Loading a large voice can take several seconds. */
export const START_TIMEOUT_MS = 10_000

/** One utterance or one file. */
export interface PlaybackStep {
  /** Null for the system default voice, and for a file. */
  voiceId: string | null
  /** The longest time from the start, or from a reported word, to the end. */
  timeoutMs: number
  startOutput: (listener: UtteranceListener) => void
  stopOutput: () => void
}

interface StepListener {
  onStart: () => void
  onWord: (range: TextRange) => void
  onEnd: (failure: LineFailure | null) => void
}

export type CancelStep = () => void

/**
 * Plays `step` and calls `onEnd` exactly once, whatever the engine does. After
 * cancellation `listener` is never called, because iOS reports a stopped
 * utterance as finished.
 */
export function runStep(
  step: PlaybackStep,
  listener: StepListener
): CancelStep {
  let activeListener: StepListener | null = listener
  let timer = setTimeout(handleTimeout, START_TIMEOUT_MS)

  function detachListener(): StepListener | null {
    const detachedListener = activeListener
    activeListener = null
    clearTimeout(timer)
    return detachedListener
  }

  function cancelStep(): void {
    if (detachListener()) step.stopOutput()
  }

  function handleTimeout(): void {
    cancelStep()
    listener.onEnd('timeout')
  }

  function restartTimer(): void {
    clearTimeout(timer)
    if (activeListener) timer = setTimeout(handleTimeout, step.timeoutMs)
  }

  step.startOutput({
    onStart: () => {
      restartTimer()
      activeListener?.onStart()
    },
    onWord: (range) => {
      restartTimer()
      activeListener?.onWord(range)
    },
    onFinish: () => detachListener()?.onEnd(null),
    onError: (failure) => detachListener()?.onEnd(failure),
  })
  return cancelStep
}
