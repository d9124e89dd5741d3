import type { Page } from '@playwright/test'
import {
  createNumberedPhrases,
  SAMPLE_LIBRARY,
} from '@dev/sample-data/sampleData'
import { clickButton, openTab } from '../e2e/support/appActions'
import { openTyping } from '../e2e/support/settingsActions'
import { test } from './support/fixtures'

async function openGreetings(page: Page): Promise<void> {
  await openTab(page, 'Settings')
  await page
    .getByRole('button', { name: /Greeting and Goodbye|Bonjour et Au revoir/ })
    .click()
}

test('filled slots', async ({ page, openApp, captureScreenshot }) => {
  await openApp(SAMPLE_LIBRARY)
  await openGreetings(page)
  await clickButton(page, 'Change Goodbye')
  await captureScreenshot('greetings-picker')
  await page.getByRole('radio', { name: 'Recordings' }).click()
  await captureScreenshot('greetings-picker-recordings')
  await page.getByRole('radio', { name: /Love you/ }).click()
  await captureScreenshot('greetings-recording')
  await clickButton(page, 'Clear Goodbye')
  await captureScreenshot('greetings')
})

test('empty slots', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ isPremium: true })
  await openGreetings(page)
  await captureScreenshot('greetings-empty')
  await clickButton(page, 'Pick from Library: Greeting')
  await captureScreenshot('greetings-picker-empty')
})

test('free limit', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ phrases: createNumberedPhrases(10) })
  await openGreetings(page)
  await clickButton(page, 'Use this Greeting')
  await clickButton(page, 'Close')
  await captureScreenshot('greetings-limit')
})

test('during a call', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp(SAMPLE_LIBRARY)
  await app.evaluate(({ callObserver }) => callObserver.connectCall())
  await openGreetings(page)
  await captureScreenshot('greetings-in-call')
})

test('full disk', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ ...SAMPLE_LIBRARY, disk: { isFull: true } })
  await openGreetings(page)
  await clickButton(page, 'Clear Goodbye')
  await captureScreenshot('greetings-save-failed')
})

test('Auto-Join with unsaved work', async ({
  page,
  openApp,
  captureScreenshot,
}) => {
  const app = await openApp({
    ...SAMPLE_LIBRARY,
    isPremium: true,
    settings: { autoJoin: true, autoPlayGreeting: true },
    // The Greeting stays pending while the library loads.
    beforeMount: ({ databaseProvider }) =>
      databaseProvider.library.suspendCalls(),
  })
  await openTyping(page)
  await page.getByRole('button', { name: /^Add/ }).click()
  await page.getByRole('textbox').first().fill('Siobhan')
  await app.evaluate(({ callObserver }) => callObserver.connectCall())
  await captureScreenshot('greetings-pending-in-editor')
})

test('Android', async ({ page, openApp, captureScreenshot }) => {
  await openApp({
    ...SAMPLE_LIBRARY,
    isPremium: true,
    platform: 'android',
    settings: { autoPlayGreeting: true },
  })
  await openGreetings(page)
  await captureScreenshot('greetings-android')
})

test('French', async ({ page, openApp, captureScreenshot }) => {
  await openApp({
    ...SAMPLE_LIBRARY,
    languageTags: ['fr-FR'],
    settings: { goodbyeRef: null },
  })
  await openGreetings(page)
  await captureScreenshot('greetings-french')
})
