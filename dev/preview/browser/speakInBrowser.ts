import {
  simulateSpeech,
  type SpeechEngine,
} from '@dev/fakes/speech/simulateSpeech'
import type { VoiceInfo } from '@/services/speech-synthesizer/SpeechSynthesizer'

/** Remote voices are excluded, because they send the text to a third party. */
export function getLocalBrowserVoices(): SpeechSynthesisVoice[] {
  return speechSynthesis.getVoices().filter((voice) => voice.localService)
}

/** Maps each catalog voice to a fixed browser voice of the nearest language. */
function findBrowserVoice(
  voice: VoiceInfo | undefined
): SpeechSynthesisVoice | undefined {
  const browserVoices = getLocalBrowserVoices()
  if (!voice)
    return (
      browserVoices.find((candidate) => candidate.default) ?? browserVoices[0]
    )

  const candidates = [voice.language, voice.language.slice(0, 2), '']
    .map((prefix) =>
      browserVoices.filter(({ lang }) => lang.startsWith(prefix))
    )
    .find((matches) => matches.length > 0)
  const idHash = [...voice.id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  )
  return candidates?.[idHash % candidates.length]
}

export const speakInBrowser: SpeechEngine = (utterance, listener, voice) => {
  const browserVoice = findBrowserVoice(voice)
  if (!browserVoice) return simulateSpeech(utterance, listener)

  const { text, rate, pitch, volume } = utterance
  const request = new SpeechSynthesisUtterance(text)
  Object.assign(request, { rate, pitch, volume, voice: browserVoice })

  const controller = new AbortController()
  const options = { signal: controller.signal }
  request.addEventListener('start', listener.onStart, options)
  request.addEventListener('end', listener.onFinish, options)
  request.addEventListener(
    'error',
    () => listener.onError('engineError'),
    options
  )
  request.addEventListener(
    'boundary',
    ({ name, charIndex, charLength }) => {
      if (name === 'word')
        listener.onWord({ start: charIndex, end: charIndex + charLength })
    },
    options
  )
  speechSynthesis.speak(request)

  return () => {
    controller.abort()
    speechSynthesis.cancel()
  }
}
