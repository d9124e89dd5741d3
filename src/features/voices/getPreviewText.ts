import { parseLanguageTag } from './parseLanguageTag'

/** Keyed by the voice's language, which is independent of the interface's. */
const PREVIEW_TEXTS: Record<string, string> = {
  ar: 'مرحبًا، هذا هو صوتي.',
  bg: 'Здравейте, това е моят глас.',
  ca: 'Hola, aquesta és la meva veu.',
  cs: 'Dobrý den, tohle je můj hlas.',
  da: 'Hej, det her er min stemme.',
  de: 'Hallo, so klingt meine Stimme am Telefon.',
  el: 'Γεια σας, αυτή είναι η φωνή μου.',
  en: 'Hello, this is how I sound on a call.',
  es: 'Hola, así suena mi voz por teléfono.',
  fi: 'Hei, tämä on minun ääneni.',
  fr: 'Bonjour, voici ma voix au téléphone.',
  he: 'שלום, זה הקול שלי.',
  hi: 'नमस्ते, यह मेरी आवाज़ है।',
  hr: 'Dobar dan, ovo je moj glas.',
  hu: 'Jó napot, ez az én hangom.',
  id: 'Halo, ini suara saya.',
  it: 'Buongiorno, questa è la mia voce al telefono.',
  ja: 'こんにちは、これが私の声です。',
  ko: '안녕하세요, 제 목소리입니다.',
  ms: 'Helo, ini suara saya.',
  nb: 'Hei, dette er stemmen min.',
  nl: 'Hallo, zo klinkt mijn stem aan de telefoon.',
  pl: 'Dzień dobry, to jest mój głos.',
  pt: 'Olá, esta é a minha voz ao telefone.',
  ro: 'Bună ziua, aceasta este vocea mea.',
  ru: 'Здравствуйте, это мой голос.',
  sk: 'Dobrý deň, toto je môj hlas.',
  sv: 'Hej, det här är min röst.',
  th: 'สวัสดี นี่คือเสียงของฉัน',
  tr: 'Merhaba, bu benim sesim.',
  uk: 'Вітаю, це мій голос.',
  vi: 'Xin chào, đây là giọng nói của tôi.',
  yue: '你好，呢個係我把聲。',
  zh: '你好，这是我的声音。',
}

/** Every voice reads digits in its own language. */
const FALLBACK_TEXT = '1, 2, 3, 4, 5.'

export function getPreviewText(languageTag: string): string {
  return (
    PREVIEW_TEXTS[parseLanguageTag(languageTag).languageCode] ?? FALLBACK_TEXT
  )
}
