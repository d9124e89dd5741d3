import type {
  OutputFailure,
  OutputListener,
} from '@/services/audio-output/AudioOutput'
import { scheduleEvents, type CancelOutput } from './scheduleEvents'

/**
 * - `manual`: nothing is reported until a control emits it.
 * - `instant`: starts and finishes on a zero-delay timer.
 * - `timed`: takes as long as real audio.
 * - `neverCompletes`: starts and then reports nothing.
 * - `failing`: reports an error instead of starting.
 */
export const OUTPUT_MODES = [
  'manual',
  'instant',
  'timed',
  'neverCompletes',
  'failing',
] as const
export type OutputMode = (typeof OUTPUT_MODES)[number]

/** Events go to the most recent output, even after it has been stopped. */
export interface OutputControls {
  emitStart: () => void
  emitFinish: () => void
  emitError: (failure?: OutputFailure) => void
}

interface OutputRequest {
  mode: OutputMode
  listener: OutputListener
  /** Produces the events of `timed` mode. */
  playTimed: (listener: OutputListener) => CancelOutput
  /** Reported in every mode, instead of starting. */
  failure?: OutputFailure
}

interface OutputChannel {
  controls: OutputControls
  startOutput: (request: OutputRequest) => void
  stopOutput: () => void
}

/** Reports the progress of one utterance or file at a time. */
export function createOutputChannel(
  defaultFailure: OutputFailure,
  onIdle: () => void
): OutputChannel {
  let latestListener: OutputListener | null = null
  let cancelOutput: CancelOutput | null = null

  function stopOutput(): void {
    cancelOutput?.()
    cancelOutput = null
    onIdle()
  }

  function getListener(): OutputListener {
    if (!latestListener) throw new Error('No output has been requested')
    return latestListener
  }

  const controls: OutputControls = {
    emitStart: () => getListener().onStart(),
    emitFinish: () => {
      stopOutput()
      getListener().onFinish()
    },
    emitError: (failure = defaultFailure) => {
      stopOutput()
      getListener().onError(failure)
    },
  }

  function scheduleOutput({
    mode,
    playTimed,
    failure,
  }: OutputRequest): CancelOutput {
    const { emitStart, emitFinish, emitError } = controls
    const effectiveMode = failure ? 'failing' : mode
    if (effectiveMode === 'timed') {
      return playTimed({
        onStart: emitStart,
        onFinish: emitFinish,
        onError: emitError,
      })
    }
    const emitters = {
      manual: [],
      instant: [emitStart, emitFinish],
      neverCompletes: [emitStart],
      failing: [() => emitError(failure)],
    }[effectiveMode]
    return scheduleEvents(emitters.map((emit) => ({ delayMs: 0, emit })))
  }

  return {
    controls,
    stopOutput,
    startOutput: (request) => {
      if (cancelOutput) {
        throw new Error(
          'Output requested before the previous output ended or was stopped'
        )
      }
      latestListener = request.listener
      cancelOutput = scheduleOutput(request)
    },
  }
}
