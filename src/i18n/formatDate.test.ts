import { formatClockTime, getDateLocale } from './formatDate'

describe('formatClockTime', () => {
  it.each([
    [true, '18:05'],
    [false, '6:05 PM'],
  ])('follows uses24HourClock %s', (uses24HourClock, expectedText) => {
    const date = new Date(2027, 0, 4, 18, 5)

    expect(formatClockTime(date, 'en', uses24HourClock)).toBe(expectedText)
  })
})

describe('getDateLocale', () => {
  it.each([
    ['en', 'en-GB'],
    ['fr', 'fr'],
  ])('maps %s to %s', (language, expectedCode) => {
    expect(getDateLocale(language).code).toBe(expectedCode)
  })
})
