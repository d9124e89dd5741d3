import type {
  VoiceInfo,
  VoiceQuality,
} from '@/services/speech-synthesizer/SpeechSynthesizer'
import { pressRadio, renderTab } from './appActions'
import type { RenderAppOptions, RenderedApp } from './renderApp'

export function createNamedVoice(
  name: string,
  language: string,
  quality: VoiceQuality = 'default'
): VoiceInfo {
  return { id: `${language}.${name}.${quality}`, name, language, quality }
}

export const FREE_VOICE = createNamedVoice('Samantha', 'en-US')
export const PREMIUM_VOICE = createNamedVoice('Ava', 'en-US', 'premium')
const FRENCH_VOICE = createNamedVoice('Thomas', 'fr-FR')

/** Few enough that the virtualized list renders every row. */
export const TEST_VOICES = [FREE_VOICE, PREMIUM_VOICE, FRENCH_VOICE]

export function renderVoices(options?: RenderAppOptions): Promise<RenderedApp> {
  return renderTab('Voices', {
    speechSynthesizer: { voices: TEST_VOICES },
    ...options,
  })
}

/** Opens it from `PREMIUM_VOICE`, which is locked. */
export async function renderPaywall(
  options?: RenderAppOptions
): Promise<RenderedApp> {
  const app = await renderVoices(options)
  await pressRadio(/^Ava/)
  return app
}
