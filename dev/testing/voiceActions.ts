import { fireEvent, screen } from '@testing-library/react-native'
import type { FakeServices } from '@dev/fakes/FakeServices'
import type {
  VoiceInfo,
  VoiceQuality,
} from '@/services/speech-synthesizer/SpeechSynthesizer'
import { advanceTime } from './libraryActions'
import type { RenderAppOptions, RenderedApp } from './renderApp'
import { renderTab } from './tabActions'

export function createNamedVoice(
  name: string,
  language: string,
  quality: VoiceQuality = 'default'
): VoiceInfo {
  return { id: `${language}.${name}.${quality}`, name, language, quality }
}

export const FREE_VOICE = createNamedVoice('Samantha', 'en-US')
export const PREMIUM_VOICE = createNamedVoice('Ava', 'en-US', 'premium')
export const FRENCH_VOICE = createNamedVoice('Thomas', 'fr-FR')

/** Few enough that the virtualized list renders every row. */
export const TEST_VOICES = [FREE_VOICE, PREMIUM_VOICE, FRENCH_VOICE]

/** Like the functions below, requires Jest's fake timers. */
export function renderVoices(options?: RenderAppOptions): Promise<RenderedApp> {
  return renderTab('Voices', {
    speechSynthesizer: { voices: TEST_VOICES },
    ...options,
  })
}

export async function pressRadio(name: RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }))
  await advanceTime(500)
}

export async function returnToForeground({
  appLifecycle,
}: FakeServices): Promise<void> {
  appLifecycle.enterBackground()
  appLifecycle.enterForeground()
  await advanceTime(500)
}
