export interface Limits {
  phraseCount: number
  phraseLength: number
  recordingCount: number
  recordingDurationSec: number
}

export const FREE_LIMITS: Limits = {
  phraseCount: 10,
  phraseLength: 200,
  recordingCount: 5,
  recordingDurationSec: 30,
}

export const PREMIUM_LIMITS: Limits = {
  phraseCount: Infinity,
  phraseLength: 2000,
  recordingCount: Infinity,
  recordingDurationSec: Infinity,
}

export class LimitExceededError extends Error {
  readonly limit: keyof Limits

  constructor(limit: keyof Limits) {
    super(`Plan limit exceeded: limit=${limit}`)
    this.name = 'LimitExceededError'
    this.limit = limit
  }
}

export function getLimits(isPremium: boolean): Limits {
  return isPremium ? PREMIUM_LIMITS : FREE_LIMITS
}

export function canAddPhrase(isPremium: boolean, phraseCount: number): boolean {
  return phraseCount < getLimits(isPremium).phraseCount
}

export function canAddRecording(
  isPremium: boolean,
  recordingCount: number
): boolean {
  return recordingCount < getLimits(isPremium).recordingCount
}

/** Text saved with Premium may keep its length afterwards, but cannot grow. */
export function getMaxPhraseLength(
  isPremium: boolean,
  savedLength: number
): number {
  return Math.max(getLimits(isPremium).phraseLength, savedLength)
}
