import { SAMPLE_HISTORY } from '@dev/sample-data/sampleHistory'
import { clickButton, openTab } from '../e2e/support/appActions'
import { test } from './support/fixtures'

const SAVED_CALLS = { isPremium: true, history: SAMPLE_HISTORY }

test('saved calls', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ ...SAVED_CALLS, speechSynthesizer: { mode: 'manual' } })
  await openTab(page, 'History')
  await captureScreenshot('history-list')
  await clickButton(page, 'Delete all')
  await captureScreenshot('history-delete-all')
  await clickButton(page, 'Cancel')
  await page.getByRole('button', { name: /Is my prescription/ }).click()
  await clickButton(page, 'Play Is my prescription ready to collect?')
  await captureScreenshot('history-session')
  await clickButton(page, 'Delete call')
  await captureScreenshot('history-session-delete')
})

test('during a call', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({ ...SAVED_CALLS, settings: { autoJoin: true } })
  await app.evaluate(({ callObserver }) => callObserver.connectCall())
  await openTab(page, 'History')
  await captureScreenshot('history-in-call')
  await page.getByRole('button', { name: /Nothing saved/ }).click()
  await captureScreenshot('history-session-empty')
})

test('French, during a call', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({
    ...SAVED_CALLS,
    languageTags: ['fr-FR'],
    settings: { autoJoin: true },
  })
  await app.evaluate(({ callObserver }) => callObserver.connectCall())
  await openTab(page, 'History')
  await captureScreenshot('history-french')
  await page.getByRole('button', { name: /Is my prescription/ }).click()
  await captureScreenshot('history-session-french')
})

test('plans and settings', async ({ page, openApp, captureScreenshot }) => {
  const settings = { keepHistory: false }
  for (const [state, options] of Object.entries({
    locked: {},
    'locked-saved': { history: SAMPLE_HISTORY },
    empty: { isPremium: true },
    off: { isPremium: true, settings },
    'off-saved': { ...SAVED_CALLS, settings },
  })) {
    await openApp(options)
    await openTab(page, 'History')
    await captureScreenshot(`history-${state}`)
  }
})

test('turning History off', async ({ page, openApp, captureScreenshot }) => {
  await openApp(SAVED_CALLS)
  await openTab(page, 'Settings')
  await page.getByRole('switch', { name: 'Keep history' }).click()
  await captureScreenshot('history-delete-offer')
})

test('loading', async ({ page, openApp, captureScreenshot }) => {
  await openApp({
    isPremium: true,
    beforeMount: ({ databaseProvider }) =>
      databaseProvider.history.suspendCalls(),
  })
  await openTab(page, 'History')
  await captureScreenshot('history-loading')
})

test('read failure', async ({ page, openApp, captureScreenshot }) => {
  await openApp({
    isPremium: true,
    beforeMount: ({ databaseProvider }) =>
      databaseProvider.history.failAllCalls(),
  })
  await openTab(page, 'History')
  await captureScreenshot('history-error')
})

test('write failure', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({
    ...SAVED_CALLS,
    settings: { autoJoin: true },
    disk: { isFull: true },
  })
  await app.evaluate(({ callObserver }) =>
    callObserver.endCall(callObserver.connectCall())
  )
  await openTab(page, 'History')
  await captureScreenshot('history-write-failed')
})
