import { expect, test } from './fixtures'

test('records and decodes audio with the browser', async ({ openApp }) => {
  const app = await openApp({ usesBrowserMedia: true })

  const durationSec = await app.evaluate(
    async ({ microphoneRecorder, audioPlayer }) => {
      await new Promise((resolve, reject) => {
        microphoneRecorder
          .startRecording({
            onProgress: (progress) => progress.durationSec > 1 && resolve(null),
            onInterruption: reject,
          })
          .catch(reject)
      })
      const { path } = await microphoneRecorder.stopRecording()
      return audioPlayer.getDurationSec(path)
    }
  )

  expect(durationSec).toBeGreaterThan(0)
})

test('shares the purchase with a second device', async ({
  openApp,
  openSecondDevice,
}) => {
  await openApp({ isPremium: true })

  const secondDevice = await openSecondDevice()

  expect(
    await secondDevice.evaluate(({ billing }) => billing.getEntitlement())
  ).toMatchObject({ isPremium: true })
})

test('keeps the device storage across a reload', async ({ page }) => {
  const talkTab = page.frameLocator('iframe').getByRole('tab', { name: 'Talk' })
  await page.setViewportSize({ width: 1440, height: 920 })
  await page.goto('/')
  await page.getByRole('button', { name: 'Load sample data' }).click()
  await talkTab.waitFor()

  await page.reload()

  await expect(talkTab).toBeVisible()
})
