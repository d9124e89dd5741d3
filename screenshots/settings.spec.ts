import {
  createNumberedPhrases,
  SAMPLE_LIBRARY,
} from '@dev/sample-data/sampleData'
import { clickButton, openTab } from '../e2e/support/appActions'
import { triggerRenderError } from '../e2e/support/settingsActions'
import { sendLine } from '../e2e/support/talkActions'
import { test } from './support/fixtures'

const PLAN_STATES = {
  free: { ...SAMPLE_LIBRARY, callAudio: { injectionPermission: 'granted' } },
  'over-limit': { phrases: createNumberedPhrases(15) },
  'library-error': {
    beforeMount: (services) => services.databaseProvider.library.failAllCalls(),
  },
  premium: { isPremium: true, settings: { autoJoin: true } },
}

for (const [name, options] of Object.entries(PLAN_STATES)) {
  test(`plan: ${name}`, async ({ page, openApp, captureScreenshot }) => {
    await openApp(options)
    await openTab(page, 'Settings')
    await captureScreenshot(`settings-${name}`)
  })
}

test('restore', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp()
  await openTab(page, 'Settings')
  await clickButton(page, 'Restore purchases')
  await captureScreenshot('settings-restore-not-found')

  await clickButton(page, 'OK')
  await app.evaluate((services) => services.billing.suspendCalls('restore'))
  await clickButton(page, 'Restore purchases')
  await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded()
  await captureScreenshot('settings-restore-pending')
})

test('save error', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({ isPremium: true })
  await openTab(page, 'Settings')
  await app.evaluate((services) => services.disk.setState({ isFull: true }))
  await page.getByRole('switch', { name: 'Auto-Join' }).click()
  await captureScreenshot('settings-save-error')
})

test('About and licenses', async ({ page, openApp, captureScreenshot }) => {
  await openApp()
  await openTab(page, 'Settings')
  await clickButton(page, 'About')
  await captureScreenshot('settings-about')

  await clickButton(page, 'Licences')
  await captureScreenshot('settings-licenses')

  await page.getByRole('button', { name: 'Figtree' }).click()
  await captureScreenshot('settings-license-text')
})

for (const [name, title] of [
  ['privacy', 'Privacy'],
  ['terms', 'Terms of use'],
]) {
  test(`legal: ${name}`, async ({ page, openApp, captureScreenshot }) => {
    await openApp()
    await openTab(page, 'Settings')
    await clickButton(page, 'About')
    await clickButton(page, title)
    await captureScreenshot(`settings-${name}`)
  })
}

test('French', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ ...SAMPLE_LIBRARY, languageTags: ['fr-FR'] })
  await openTab(page, 'Settings')
  await captureScreenshot('settings-french')

  await clickButton(page, 'Saisie et prononciation')
  await captureScreenshot('typing-french')
})

test('error screen', async ({
  page,
  openApp,
  pageErrors,
  captureScreenshot,
}) => {
  const app = await openApp({ speechSynthesizer: { mode: 'neverCompletes' } })
  await app.evaluate((services) => services.callObserver.connectCall())
  await sendLine(page, 'I’m calling about my prescription.')
  await triggerRenderError(app)
  await captureScreenshot('error-screen')
  pageErrors.length = 0
})
