import type {
  Utterance,
  UtteranceListener,
  VoiceInfo,
} from '@/services/speech-synthesizer/SpeechSynthesizer'
import { scheduleEvents, type CancelOutput } from '../audio/scheduleEvents'

/** About 170 words a minute at rate 1. */
const CHARACTER_DURATION_MS = 60

/** `voice` is undefined for the system default. */
export type SpeechEngine = (
  utterance: Utterance,
  listener: UtteranceListener,
  voice: VoiceInfo | undefined
) => CancelOutput

export function simulateSpeech(
  { text, rate }: Utterance,
  listener: UtteranceListener
): CancelOutput {
  const getDelayMs = (offset: number): number =>
    (offset * CHARACTER_DURATION_MS) / rate
  const wordEvents = [...text.matchAll(/\S+/g)].map((match) => ({
    delayMs: getDelayMs(match.index),
    emit: () =>
      listener.onWord({
        start: match.index,
        end: match.index + match[0].length,
      }),
  }))
  return scheduleEvents([
    { delayMs: 0, emit: listener.onStart },
    ...wordEvents,
    { delayMs: getDelayMs(text.length), emit: listener.onFinish },
  ])
}
