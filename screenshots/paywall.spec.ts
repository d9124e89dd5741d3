import { clickButton, openLibrary } from '../e2e/support/libraryActions'
import {
  clickVoice,
  openPaywall,
  openVoices,
} from '../e2e/support/voiceActions'
import { test } from './support/fixtures'

const INITIAL_STATES = {
  plans: {},
  french: { languageTags: ['fr-FR', 'en-US'] },
  loading: { beforeMount: ({ billing }) => billing.suspendCalls('getPlans') },
  unavailable: { billing: { isReachable: false } },
}

for (const [stateName, options] of Object.entries(INITIAL_STATES)) {
  test(stateName, async ({ page, openApp, captureScreenshot }) => {
    await openApp(options)
    await openVoices(page)
    await clickVoice(page, /^(Ava|Audrey),/)
    await captureScreenshot(`paywall-${stateName}`)
  })
}

for (const purchaseOutcome of ['purchased', 'pending', 'cancelled', 'failed']) {
  test(purchaseOutcome, async ({ page, openApp, captureScreenshot }) => {
    await openApp({ billing: { purchaseOutcome } })
    await openPaywall(page)
    await clickButton(page, 'Purchase')
    await captureScreenshot(`paywall-${purchaseOutcome}`)
  })
}

test('nothing to restore', async ({ page, openApp, captureScreenshot }) => {
  await openApp()
  await openPaywall(page)
  await clickButton(page, 'Restore')
  await captureScreenshot('paywall-nothing-to-restore')
})

test('already Premium', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({
    beforeMount: ({ filePicker }) =>
      filePicker.setNextFile({ name: 'long.wav', durationSec: 45 }),
  })
  await openLibrary(page, 'Recordings')
  await page
    .getByRole('button', { name: /^Import/ })
    .first()
    .click()
  await page.getByRole('button', { name: 'Dismiss' }).waitFor()
  await app.evaluate(({ billing }) => billing.grantPremium())
  await clickButton(page, 'Upgrade')
  await captureScreenshot('paywall-already-premium')
})
