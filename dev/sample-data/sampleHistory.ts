import type { LineSeed, SessionSeed } from './seedHistory'

const MINUTES_PER_DAY = 24 * 60

const GREETING: LineSeed = {
  kind: 'phrase',
  text: 'Hello, this is Alex. I type to talk, so there will be short pauses. Please stay on the line.',
}
const GOODBYE: LineSeed = {
  kind: 'phrase',
  text: 'That was a great help. Goodbye!',
}

export const SAMPLE_HISTORY: SessionSeed[] = [
  {
    ageMinutes: 12,
    durationSec: 250,
    lines: [
      GREETING,
      'Is my prescription ready to collect?',
      'It’s under Morgan, and the reference is 481902.',
      { kind: 'recording', text: 'Date of birth', recordingId: 'deleted' },
      'Can I pick it up tomorrow?',
      GOODBYE,
    ],
  },
  {
    ageMinutes: 105,
    durationSec: 52,
    lines: ['I’m running ten minutes late.', 'Yes', 'See you there.'],
  },
  {
    ageMinutes: MINUTES_PER_DAY + 37,
    durationSec: 1570,
    lines: [
      'Happy birthday! How was the party?',
      'Did the parcel arrive?',
      'I’ll come round on Sunday.',
      'Give them all a hug from me.',
    ],
  },
  {
    ageMinutes: 4 * MINUTES_PER_DAY + 20,
    durationSec: 660,
    lines: [
      GREETING,
      'I’m calling about a charge on my card.',
      'It’s £42.50, from last Tuesday.',
      { kind: 'phrase', text: 'Could you send me that in writing?' },
      GOODBYE,
    ],
  },
  {
    ageMinutes: 4 * MINUTES_PER_DAY + 215,
    durationSec: 185,
    lines: [GREETING, 'Can we move it to Friday?', GOODBYE],
  },
]

/** Returns sessions, newest first, whose lines read "Call 1, line 1" and so on. */
export function createNumberedSessions(
  sessionCount: number,
  linesPerSession = 1
): SessionSeed[] {
  return Array.from({ length: sessionCount }, (_session, sessionIndex) => ({
    lines: Array.from(
      { length: linesPerSession },
      (_line, lineIndex) => `Call ${sessionIndex + 1}, line ${lineIndex + 1}`
    ),
  }))
}
