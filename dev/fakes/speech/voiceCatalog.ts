import type { DevicePlatform } from '@/services/device/Device'
import type {
  VoiceInfo,
  VoiceQuality,
} from '@/services/speech-synthesizer/SpeechSynthesizer'

export const PERSONAL_VOICE: VoiceInfo = {
  id: 'voice.personal',
  name: 'My Personal Voice',
  language: 'en-US',
  quality: 'personal',
}

/** The first voice of each language is free. Names are not unique. */
const IOS_VOICE_NAMES: Record<string, string[]> = {
  'en-US': [
    'Samantha',
    'Ava',
    'Evan',
    'Zoe',
    'Nathan',
    'Allison',
    'Tom',
    'Joelle',
    'Robin',
  ],
  'en-GB': ['Daniel', 'Serena', 'Oliver', 'Jamie', 'Kate', 'Stephanie'],
  'en-AU': ['Karen', 'Lee', 'Matilda'],
  'en-IE': ['Moira', 'Cian'],
  'en-IN': ['Rishi', 'Isha', 'Veena'],
  'en-ZA': ['Tessa', 'Sipho'],
  'fr-FR': ['Thomas', 'Audrey', 'Aurélie', 'Jacques'],
  'fr-CA': ['Amélie', 'Chantal', 'Nicolas'],
  'es-ES': ['Mónica', 'Marisol', 'Jorge', 'Robin'],
  'es-MX': ['Paulina', 'Angélica', 'Juan'],
  'de-DE': ['Anna', 'Petra', 'Markus', 'Viktor'],
  'it-IT': ['Alice', 'Emma', 'Federica', 'Luca'],
  'pt-BR': ['Luciana', 'Felipe', 'Fernanda'],
  'nl-NL': ['Xander', 'Claire'],
  'hi-IN': ['Lekha', 'Kiyara'],
  'ar-SA': ['Majed', 'Laila'],
  'ja-JP': ['Kyoko', 'Otoya'],
  'zh-CN': ['Tingting', 'Lili', 'Han'],
}

const ANDROID_VOICE_CODES: Record<string, string[]> = {
  'en-US': ['iob', 'iog', 'iol', 'iom', 'sfg', 'tpc', 'tpd', 'tpf'],
  'en-GB': ['gba', 'gbb', 'gbc', 'gbd', 'gbg', 'rjs'],
  'en-AU': ['afh', 'aua', 'aub', 'auc', 'aud'],
  'en-IN': ['ahp', 'cxx', 'ena', 'enc', 'end'],
  'fr-FR': ['fra', 'frb', 'frc', 'frd', 'vlf'],
  'fr-CA': ['caa', 'cab', 'cac', 'cad'],
  'es-ES': ['eea', 'eec', 'eed', 'eee', 'eef'],
  'de-DE': ['dea', 'deb', 'deg', 'nfh'],
  'it-IT': ['itb', 'itc', 'itd', 'kda'],
  'pt-BR': ['afs', 'ptd', 'pte'],
  'ja-JP': ['htm', 'jab', 'jac', 'jad'],
}

function getIosQuality(index: number): VoiceQuality {
  if (index === 0) return 'default'
  return index % 2 === 1 ? 'premium' : 'enhanced'
}

/** `index` is the voice's position within its language. */
function createVoice(
  platform: DevicePlatform,
  language: string,
  key: string,
  index: number
): VoiceInfo {
  return platform === 'ios'
    ? {
        id: `voice.${language}.${key}`,
        name: key,
        language,
        quality: getIosQuality(index),
      }
    : {
        id: `${language.toLowerCase()}-x-${key}-local`,
        name: null,
        language,
        quality: index === 0 ? 'default' : 'enhanced',
      }
}

/** Adds numbered en-US voices until there are at least `minVoiceCount`. */
export function createVoiceCatalog(
  platform: DevicePlatform,
  minVoiceCount = 0
): VoiceInfo[] {
  const keysByLanguage =
    platform === 'ios' ? IOS_VOICE_NAMES : ANDROID_VOICE_CODES
  const voices = Object.entries(keysByLanguage).flatMap(([language, keys]) =>
    keys.map((key, index) => createVoice(platform, language, key, index))
  )
  for (let index = voices.length; index < minVoiceCount; index += 1) {
    const key = platform === 'ios' ? `Voice ${index + 1}` : `v${index + 1}`
    voices.push(createVoice(platform, 'en-US', key, index))
  }
  return voices
}
