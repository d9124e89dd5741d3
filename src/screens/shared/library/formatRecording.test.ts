import { createI18n } from '@/i18n/createI18n'
import { formatRecordingDetails } from './formatRecording'

jest.useFakeTimers({ now: new Date(2026, 5, 1) })

it.each([
  ['en', 2026, '0:12 · Imported 8 Jan'],
  ['fr', 2025, '0:12 · Importé le 8 janv. 2025'],
])('formats in %s a recording from %d', (language, year, expectedText) => {
  const createdAt = new Date(year, 0, 8).toISOString()
  const recording = { createdAt, durationSec: 12, source: 'imported' }

  expect(formatRecordingDetails(recording, createI18n([language]))).toBe(
    expectedText
  )
})
