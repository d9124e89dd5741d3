import Tts, { type TtsEvent } from 'react-native-tts'
import type { OutputFailure } from '@/services/audio-output/AudioOutput'
import type { DevicePlatform } from '@/services/device/Device'
import type { TextRange } from '@/utils/TextRange'

interface UtteranceEventHandlers {
  onStart: (utteranceId: string) => void
  onWord: (utteranceId: string, range: TextRange) => void
  onEnd: (utteranceId: string, failure: OutputFailure | null) => void
}

/** The subscriptions last as long as the process. */
export function subscribeToUtteranceEvents(
  platform: DevicePlatform,
  { onStart, onWord, onEnd }: UtteranceEventHandlers
): void {
  Tts.addEventListener('tts-start', (event) => onStart(getUtteranceId(event)))
  Tts.addEventListener('tts-progress', (event) =>
    onWord(getUtteranceId(event), getWordRange(event))
  )
  Tts.addEventListener('tts-finish', (event) =>
    onEnd(getUtteranceId(event), null)
  )
  Tts.addEventListener('tts-cancel', (event) =>
    onEnd(getUtteranceId(event), 'audioUnavailable')
  )
  // iOS has no such event, and logs an error for the subscription.
  if (platform === 'android') {
    Tts.addEventListener('tts-error', (event) =>
      onEnd(getUtteranceId(event), 'engineError')
    )
  }
}

function getUtteranceId(event: TtsEvent): string {
  return String(event.utteranceId)
}

function getWordRange(event: TtsEvent<'tts-progress'>): TextRange {
  return 'location' in event
    ? { start: event.location, end: event.location + event.length }
    : { start: event.start, end: event.end }
}
