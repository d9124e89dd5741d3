import type { PhraseSeed, RecordingSeed } from './seedLibrary'

const SAMPLE_PHRASES: PhraseSeed[] = [
  {
    label: 'Say that again',
    text: 'Sorry, could you say that again?',
    favourite: true,
  },
  { label: 'My name', text: 'My name is Alex Morgan.', favourite: true },
  {
    label: 'My address',
    text: 'My address is 14 Orchard Lane, Bristol.',
    favourite: true,
  },
  {
    label: 'Prescription',
    text: 'I would like to order a repeat prescription, please.',
  },
  { text: 'Could you send me that in writing?' },
  {
    label: 'Introduction',
    text: 'Hello, this is Alex. I type to talk, so there will be short pauses. Please stay on the line.',
    category: 'greeting',
  },
  {
    label: 'Thanks and goodbye',
    text: 'That was a great help. Goodbye!',
    category: 'goodbye',
  },
]

const SAMPLE_RECORDINGS: RecordingSeed[] = [
  { title: 'Love you, speak soon', durationSec: 3, favourite: true },
  { title: 'My laugh', durationSec: 4 },
  {
    title: 'Happy birthday',
    durationSec: 21,
    source: 'imported',
    audioFormat: 'mp3',
  },
]

/** A realistic library within the free limits. Its recordings are silent. */
export const SAMPLE_LIBRARY = {
  phrases: SAMPLE_PHRASES,
  recordings: SAMPLE_RECORDINGS,
}

/** Returns phrases whose texts are "Phrase 1", "Phrase 2" and so on. */
export function createNumberedPhrases(phraseCount: number): PhraseSeed[] {
  return Array.from({ length: phraseCount }, (_, index) => ({
    text: `Phrase ${index + 1}`,
  }))
}

/** Returns recordings titled "Recording 1", "Recording 2" and so on. */
export function createNumberedRecordings(
  recordingCount: number
): RecordingSeed[] {
  return Array.from({ length: recordingCount }, (_, index) => ({
    title: `Recording ${index + 1}`,
  }))
}
