import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { clickButton } from '../e2e/support/appActions'
import { openRecorder } from '../e2e/support/libraryActions'
import { test } from './support/fixtures'

test('recording', async ({ page, openApp, captureScreenshot }) => {
  await page.clock.install()
  const app = await openApp(SAMPLE_LIBRARY)
  await openRecorder(page)
  await captureScreenshot('recorder-ready')
  await clickButton(page, 'Record')
  await page.clock.runFor(18_000)
  await captureScreenshot('recorder-recording')
  await clickButton(page, 'Stop recording')
  await captureScreenshot('recorder-review')
  await page.clock.runFor(1000)
  await clickButton(page, 'Record again')
  await captureScreenshot('recorder-replace')
  await clickButton(page, 'Replace')
  await page.clock.runFor(31_000)
  await captureScreenshot('recorder-limit')
  await app.evaluate(({ disk }) => disk.setState({ isFull: true }))
  await clickButton(page, 'Save')
  await captureScreenshot('recorder-save-failed')
  await clickButton(page, 'Keep for later')
  await captureScreenshot('library-unsaved-recording')
})

test('failed stop', async ({ page, openApp, captureScreenshot }) => {
  await page.clock.install()
  const app = await openApp()
  await openRecorder(page)
  await clickButton(page, 'Record')
  await page.clock.runFor(3000)
  await app.evaluate(({ disk }) => disk.setState({ isFull: true }))
  await clickButton(page, 'Stop recording')
  await captureScreenshot('recorder-stop-failed')
  await app.evaluate(({ disk }) => disk.setState({ isFull: false }))
  await clickButton(page, 'Retry')
  await captureScreenshot('recorder-recovered')
})

test('unavailable', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({ permissions: { microphonePermission: 'denied' } })
  await openRecorder(page)
  await captureScreenshot('recorder-denied')
  await app.evaluate(({ callObserver }) => callObserver.connectCall())
  await captureScreenshot('recorder-in-call')
})
