import {
  CYCLE_BACKOFF,
  getBackoffDelayMs,
  isRetryDue,
  parseRetryAfterMs,
} from './retryPolicy'

const NOW_MS = Date.parse('2027-01-08T10:00:00Z')

describe('getBackoffDelayMs', () => {
  it('doubles with each failure', () => {
    const delaysMs = [1, 2, 3].map((count) =>
      getBackoffDelayMs(CYCLE_BACKOFF, count, 1)
    )
    expect(delaysMs).toEqual([4000, 8000, 16_000])
  })

  it('never exceeds the maximum', () => {
    expect(getBackoffDelayMs(CYCLE_BACKOFF, 5000, 1)).toBe(300_000)
  })

  it('applies jitter of up to half of the delay', () => {
    expect(getBackoffDelayMs(CYCLE_BACKOFF, 2, 0)).toBe(4000)
  })
})

describe('parseRetryAfterMs', () => {
  it.each([
    ['120', 120_000],
    ['Fri, 08 Jan 2027 10:01:00 GMT', 60_000],
    ['Fri, 08 Jan 2027 09:00:00 GMT', 0],
    ['999999999999', 86_400_000],
    ['-5', 0],
    ['soon', 0],
    [null, 0],
  ])('reads %p as %d ms', (header, expectedMs) => {
    expect(parseRetryAfterMs(header, NOW_MS)).toBe(expectedMs)
  })
})

describe('isRetryDue', () => {
  it.each([
    ['during the delay', 999, false],
    ['after the delay', 1000, true],
    ['after the clock is set back', -1, true],
  ])('%s', (_name, elapsedMs, expected) => {
    expect(
      isRetryDue({ failedAtMs: NOW_MS, retryDelayMs: 1000 }, NOW_MS + elapsedMs)
    ).toBe(expected)
  })
})
