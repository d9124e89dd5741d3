export const REPEAT_INTERVAL_MS = 500

type AcceptTap = (controlId: string) => boolean

/**
 * Filters the repeated taps that a tremor causes. The returned function is
 * false for a tap within `REPEAT_INTERVAL_MS` of the last accepted tap on the
 * same control.
 */
export function createTapGuard(): AcceptTap {
  const acceptedTimesMs = new Map<string, number>()
  return (controlId) => {
    const nowMs = Date.now()
    const elapsedMs = nowMs - (acceptedTimesMs.get(controlId) ?? -Infinity)
    // The absolute value keeps controls working after the clock is set back.
    if (Math.abs(elapsedMs) < REPEAT_INTERVAL_MS) return false
    acceptedTimesMs.set(controlId, nowMs)
    return true
  }
}
