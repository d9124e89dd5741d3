import type { Settings } from '@/features/settings/createSettings'
import { MIN_VOICE_MULTIPLIER } from '@/features/settings/settingsSchema'
import type { AudioDelivery } from '@/services/audio-output/AudioOutput'
import type { Services } from '@/services/Services'
import type { LineContent, RecordingContent, TextContent } from './Line'
import type { PlaybackStep } from './runStep'
import {
  createEngineTexts,
  type EngineText,
} from './speech-text/createEngineTexts'

const BASE_TIMEOUT_MS = 5000

/** Sized for the slowest text: scripts with a syllable per character. */
const TIMEOUT_PER_CHARACTER_MS = 300

export interface StepContext {
  services: Pick<Services, 'audioPlayer' | 'speechSynthesizer'>
  settings: Settings
  getDelivery: () => AudioDelivery
  resolveVoiceId: (voiceId?: string | null) => string | null
}

function createUtteranceStep(
  { text, getSourceRange }: EngineText,
  content: TextContent,
  { services, settings, getDelivery, resolveVoiceId }: StepContext
): PlaybackStep {
  const { rate: userRate, pitch, volume } = settings.store.getState()
  const rate = Math.max(
    userRate * (content.rateMultiplier ?? 1),
    MIN_VOICE_MULTIPLIER
  )
  const voiceId = resolveVoiceId(content.voiceId)
  return {
    voiceId,
    timeoutMs:
      BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate,
    startOutput: (listener) =>
      services.speechSynthesizer.speakUtterance(
        { text, voiceId, rate, pitch, volume, delivery: getDelivery() },
        {
          ...listener,
          onWord: (range) => listener.onWord(getSourceRange(range)),
        }
      ),
    stopOutput: () => services.speechSynthesizer.stopUtterance(),
  }
}

function createFileStep(
  { path, durationSec }: RecordingContent,
  { services, settings, getDelivery }: StepContext
): PlaybackStep {
  const { volume } = settings.store.getState()
  return {
    voiceId: null,
    // The duration of a variable bit rate file is an estimate.
    timeoutMs: BASE_TIMEOUT_MS + durationSec * 1000 * 1.25,
    startOutput: (listener) =>
      services.audioPlayer.playFile(
        { path, volume, delivery: getDelivery() },
        listener
      ),
    stopOutput: () => services.audioPlayer.stopFile(),
  }
}

/** Lazy, so a changed setting or voice applies from the next utterance. */
export function* createSteps(
  content: LineContent,
  context: StepContext
): Generator<PlaybackStep, void> {
  if (content.kind === 'recording') {
    yield createFileStep(content, context)
    return
  }
  const pronunciations =
    content.pronunciations ?? context.settings.store.getState().pronunciations
  for (const engineText of createEngineTexts(content.text, pronunciations)) {
    yield createUtteranceStep(engineText, content, context)
  }
}
