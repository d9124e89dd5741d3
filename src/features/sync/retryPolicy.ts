import { milliseconds } from 'date-fns/milliseconds'
import type { FailedTransfer } from './FailedTransfer'

interface Backoff {
  initialDelayMs: number
  maxDelayMs: number
}

export const CYCLE_BACKOFF: Backoff = {
  initialDelayMs: milliseconds({ seconds: 4 }),
  maxDelayMs: milliseconds({ minutes: 5 }),
}

/** Longer, because each attempt can cost megabytes of mobile data. */
export const TRANSFER_BACKOFF: Backoff = {
  initialDelayMs: milliseconds({ seconds: 30 }),
  maxDelayMs: milliseconds({ minutes: 30 }),
}

const MAX_RETRY_AFTER_MS = milliseconds({ days: 1 })

/**
 * Doubles with each failure. `random`, from 0 to 1, selects a point in the upper
 * half of the delay, so devices do not all return together after an outage.
 */
export function getBackoffDelayMs(
  { initialDelayMs, maxDelayMs }: Backoff,
  failureCount: number,
  random: number
): number {
  const delayMs = Math.min(initialDelayMs * 2 ** (failureCount - 1), maxDelayMs)
  return (delayMs * (1 + random)) / 2
}

/** Reads seconds or an HTTP date. Returns 0 for an absent or malformed header. */
export function parseRetryAfterMs(
  header: string | null,
  nowMs: number
): number {
  if (header === null) return 0
  const seconds = Number(header)
  const delayMs = Number.isNaN(seconds)
    ? Date.parse(header) - nowMs
    : seconds * 1000
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0
}

/** Also true when the clock was set back, which would otherwise extend the delay. */
export function isRetryDue(
  {
    failedAtMs,
    retryDelayMs,
  }: Pick<FailedTransfer, 'failedAtMs' | 'retryDelayMs'>,
  nowMs: number
): boolean {
  return nowMs < failedAtMs || nowMs >= failedAtMs + retryDelayMs
}
