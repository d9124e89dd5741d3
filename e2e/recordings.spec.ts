import { clickButton, pauseClock } from './support/appActions'
import { expect, test } from './support/fixtures'
import { openLibrary, openRecorder } from './support/libraryActions'

const SAMPLE_RATE = 8000
const WAV_HEADER_BYTES = 44

/** Silent mono 16-bit PCM. */
function createWavFile(dataBytes) {
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes)
  file.write('RIFF')
  file.writeUInt32LE(file.length - 8, 4)
  file.write('WAVEfmt ', 8)
  file.writeUInt32LE(16, 16)
  file.writeUInt16LE(1, 20)
  file.writeUInt16LE(1, 22)
  file.writeUInt32LE(SAMPLE_RATE, 24)
  file.writeUInt32LE(SAMPLE_RATE * 2, 28)
  file.writeUInt16LE(2, 32)
  file.writeUInt16LE(16, 34)
  file.write('data', 36)
  file.writeUInt32LE(dataBytes, 40)
  return file
}

async function importFile(page, name, buffer) {
  await openLibrary(page, 'Recordings')
  const fileChooser = page.waitForEvent('filechooser')
  await clickButton(page, 'Import')
  await (await fileChooser).setFiles({ name, mimeType: 'audio/wav', buffer })
}

test('stops a free recording at 30 seconds and saves it', async ({
  page,
  openApp,
}) => {
  await page.clock.install()
  await openApp()
  await openRecorder(page)
  await clickButton(page, 'Record')

  await page.clock.runFor(40_000)

  await expect(page.getByText(/limit of 30 seconds/)).toBeVisible()
  await clickButton(page, 'Save')
  await expect(page.getByText(/^0:30 · Recorded/)).toBeVisible()
})

test('keeps a microphone recording across a restart', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ usesBrowserMedia: true })
  await openRecorder(page)
  await clickButton(page, 'Record')
  await expect(page.getByRole('timer')).not.toHaveText('0:00')
  await clickButton(page, 'Stop recording')
  await clickButton(page, 'Save')
  await page.getByLabel('Play Recording 1').waitFor()

  await app.restartApp()

  await openLibrary(page, 'Recordings')
  await expect(page.getByLabel('Play Recording 1')).toBeEnabled()
})

test.describe('a repeated tap, with Replace over Record again', () => {
  const getButton = (page, name) => page.getByRole('button', { name })

  test.beforeEach(async ({ page, openApp }) => {
    await page.clock.install()
    await openApp({ isPremium: true })
    await openRecorder(page)
    await clickButton(page, 'Record')
    await page.clock.runFor(1000)
    await clickButton(page, 'Stop recording')
    await getButton(page, 'Record again').waitFor()
    await pauseClock(page)
    await clickButton(page, 'Record again')
  })

  test('does not confirm the replacement', async ({ page }) => {
    await getButton(page, 'Replace').click({ force: true })
    await page.clock.runFor(1000)

    await expect(page.getByText('Record again?')).toBeVisible()
  })

  test('does not stop the new recording', async ({ page }) => {
    await page.clock.runFor(1000)
    await clickButton(page, 'Replace')
    await page.clock.runFor(300)

    await getButton(page, 'Stop recording').click({ force: true })
    await page.clock.runFor(1000)

    await expect(getButton(page, 'Stop recording')).toBeVisible()
  })
})

test('imports a wav file that has the wrong extension', async ({
  page,
  openApp,
}) => {
  await openApp({ usesBrowserMedia: true })

  await importFile(page, 'Zoë 100%.MP3', createWavFile(SAMPLE_RATE * 2 * 3))

  await expect(page.getByLabel('Play Zoë 100%')).toBeEnabled()
  await expect(page.getByText(/^0:03 · Imported/)).toBeVisible()
})

test('rejects a 25 MB file', async ({ page, openApp }) => {
  const app = await openApp({ usesBrowserMedia: true })

  await importFile(page, 'Concert.wav', createWavFile(24_999_000))

  await expect(page.getByText(/too large \(25 MB\)/)).toBeVisible()
  await expect(page.getByText(/No recordings yet/)).toBeVisible()
  expect(await app.evaluate(({ fileStorage }) => fileStorage.files.size)).toBe(
    0
  )
})
