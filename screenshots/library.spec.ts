import {
  createNumberedPhrases,
  SAMPLE_LIBRARY,
} from '@dev/sample-data/sampleData'
import { clickButton, openTab } from '../e2e/support/appActions'
import { dragRow, openLibrary } from '../e2e/support/libraryActions'
import { test } from './support/fixtures'

test('lists', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ ...SAMPLE_LIBRARY, speechSynthesizer: { mode: 'manual' } })
  await openLibrary(page)
  await clickButton(page, 'Play My name')
  await captureScreenshot('library-phrases')
  await page.getByRole('searchbox').fill('dentist')
  await captureScreenshot('library-no-results')
  await openLibrary(page, 'Recordings')
  await captureScreenshot('library-recordings')
  await clickButton(page, 'Order of favourites')
  await captureScreenshot('library-favourites')
})

test('swipe', async ({ page, openApp, captureScreenshot }) => {
  await openApp(SAMPLE_LIBRARY)
  await openLibrary(page)
  await dragRow(page, 'My name')
  await captureScreenshot('library-swipe')
  await page.mouse.up()
  await captureScreenshot('library-delete')
})

test('empty lists', async ({ page, openApp, captureScreenshot }) => {
  await openApp()
  await openLibrary(page)
  await captureScreenshot('library-phrases-empty')
  await openLibrary(page, 'Recordings')
  await captureScreenshot('library-recordings-empty')
})

test('over the limit', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ phrases: createNumberedPhrases(15) })
  await openLibrary(page)
  await captureScreenshot('library-over-limit')
  await clickButton(page, 'Order of favourites')
  await captureScreenshot('library-favourites-empty')
})

test('loading and error', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({
    beforeMount: ({ databaseProvider }) =>
      databaseProvider.library.failAllCalls(),
  })
  await openLibrary(page)
  await captureScreenshot('library-error')
  await app.evaluate(({ databaseProvider: { library } }) => {
    library.clearFaults()
    library.suspendCalls()
  })
  await clickButton(page, 'Retry')
  await captureScreenshot('library-loading')
})

test('sync states', async ({ page, openApp, captureScreenshot }) => {
  await openApp({
    isPremium: true,
    settings: { syncEnabled: true },
    recordings: [
      { title: 'Good night, kids', mediaState: 'downloading' },
      { title: 'Wedding speech', mediaState: 'missing', durationSec: 312 },
      ...SAMPLE_LIBRARY.recordings,
    ],
  })
  await openLibrary(page, 'Recordings')
  await captureScreenshot('library-sync-states')
  await clickButton(page, 'Edit Wedding speech')
  await captureScreenshot('recording-editor-missing')
  await clickButton(page, 'Delete recording')
  await captureScreenshot('recording-editor-delete')
})

test('import', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp(SAMPLE_LIBRARY)
  await openLibrary(page)
  for (const [state, file] of Object.entries({
    'too-large': { name: 'Concert.wav', sizeBytes: 25_000_000 },
    'too-long': { name: 'Story.mp3', durationSec: 95 },
    success: { name: 'Voicemail greeting.m4a' },
  })) {
    await app.evaluate(
      ({ filePicker }, selection) => filePicker.setNextFile(selection),
      file
    )
    await clickButton(page, 'Import')
    await captureScreenshot(`library-import-${state}`)
  }
  await clickButton(page, 'Edit Voicemail greeting')
  await captureScreenshot('recording-editor')
})

test('French', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ ...SAMPLE_LIBRARY, languageTags: ['fr-FR'] })
  await openTab(page, 'Library')
  await page.getByRole('radio', { name: 'Enregistrements' }).click()
  await captureScreenshot('library-french')
  await clickButton(page, 'Nouvel enregistrement')
  await captureScreenshot('recorder-french')
})

test('phrase editor', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp(SAMPLE_LIBRARY)
  const textField = page.getByRole('textbox', { name: 'What to say' })
  await openLibrary(page)
  await clickButton(page, 'Edit My address')
  await captureScreenshot('phrase-editor')
  await clickButton(page, 'Close')
  await clickButton(page, 'New phrase')
  await captureScreenshot('phrase-editor-new')
  await textField.fill('I am calling about my appointment. '.repeat(6))
  await captureScreenshot('phrase-editor-over-limit')
  await textField.fill('I am calling about my appointment.')
  await app.evaluate(({ disk }) => disk.setState({ isFull: true }))
  await clickButton(page, 'Save')
  await captureScreenshot('phrase-editor-save-failed')
  await clickButton(page, 'Close')
  await captureScreenshot('phrase-editor-discard')
})
