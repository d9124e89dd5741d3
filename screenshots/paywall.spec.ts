import { clickButton, openTab } from '../e2e/support/appActions'
import { openLibrary } from '../e2e/support/libraryActions'
import { clickVoice, openPaywall } from '../e2e/support/voiceActions'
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
    await openTab(page, 'Voices')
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
  await openApp({ phrases: [{ text: 'Hello' }] })
  await openLibrary(page)
  await page.getByLabel('Get unlimited').evaluate((button: HTMLElement) => {
    const { billing, keyValueStorage } = window.appHost.services
    // The entitlement is cached after Premium starts, before the next render.
    keyValueStorage.setItem = async () => button.click()
    billing.grantPremium()
  })
  await clickButton(page, 'OK')
  await captureScreenshot('paywall-already-premium')
})
