import { createI18n } from '@/i18n/createI18n'
import { formatDay } from './formatSession'

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }))
afterEach(() => jest.useRealTimers())

it.each([
  ['2027-01-01T12:00', 'Vendredi 1er janvier'],
  ['2027-01-04T12:00', 'Lundi 4 janvier'],
  ['2026-12-29T12:00', 'Mardi 29 décembre 2026'],
])('formats %s in French as "%s"', (date, expectedText) => {
  expect(formatDay(date, createI18n(['fr-FR']))).toBe(expectedText)
})
