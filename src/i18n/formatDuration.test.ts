import { formatDuration } from './formatDuration'

describe('formatDuration', () => {
  it.each([
    [4, 'm:ss', '0:04'],
    [59.9, 'm:ss', '0:59'],
    [192, 'mm:ss', '03:12'],
    [3599, 'mm:ss', '59:59'],
    [3600, 'mm:ss', '1:00:00'],
    [3725, 'm:ss', '1:02:05'],
    [-2, 'mm:ss', '00:00'],
  ])(
    'formats %d seconds with %s as %s',
    (durationSec, pattern, expectedText) => {
      expect(formatDuration(durationSec, pattern)).toBe(expectedText)
    }
  )
})
