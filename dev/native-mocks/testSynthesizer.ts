import { Platform } from 'react-native'
// Through the alias, so that the mocks sort before the services that load them.
import { resetNativeSession } from '@dev/native-mocks/nativeCallAudio'
import { resetNativeTts } from '@dev/native-mocks/nativeTts'
import {
  createAudioSession,
  type AudioSession,
} from '@/services/audio-output/createAudioSession'
import type { DevicePlatform } from '@/services/device/Device'
import { createDeviceSpeechSynthesizer } from '@/services/speech-synthesizer/createDeviceSpeechSynthesizer'
import type {
  SpeechSynthesizer,
  Utterance,
} from '@/services/speech-synthesizer/SpeechSynthesizer'
import { createUtterance } from './createUtterance'

interface TestSynthesizer {
  synthesizer: SpeechSynthesizer
  audioSession: AudioSession
  /** Returns the list that the utterance's callbacks append to. */
  speakUtterance: (overrides?: Partial<Utterance>) => unknown[]
}

/** Creates the device synthesizer on native mocks in their initial state. */
export function createSynthesizer(platform: DevicePlatform): TestSynthesizer {
  jest.replaceProperty(Platform, 'OS', platform)
  resetNativeTts()
  resetNativeSession()
  const audioSession = createAudioSession()
  const synthesizer = createDeviceSpeechSynthesizer(audioSession, {
    platform,
    languageTags: ['en-GB'],
  })

  function speakUtterance(overrides?: Partial<Utterance>): unknown[] {
    const events: unknown[] = []
    synthesizer.speakUtterance(createUtterance(overrides), {
      onStart: () => events.push('start'),
      onWord: (range) => events.push(range),
      onFinish: () => events.push('finish'),
      onError: (failure) => events.push(failure),
    })
    return events
  }
  return { synthesizer, audioSession, speakUtterance }
}

export async function createReadySynthesizer(
  platform: DevicePlatform
): Promise<TestSynthesizer> {
  const context = createSynthesizer(platform)
  await context.synthesizer.hasEngine()
  return context
}
