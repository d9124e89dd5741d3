import { completeStep, FIRST_LAUNCH } from '../e2e/support/onboardingActions'
import { test } from './support/fixtures'

const CARD_COUNT = 3

const VARIANTS = {
  ios: { options: {}, stepCount: 6, labels: ['Continue', 'Not now'] },
  android: {
    options: { platform: 'android' },
    stepCount: 4,
    labels: ['Continue', 'Not now'],
  },
  french: {
    options: {
      languageTags: ['fr-FR'],
      callAudio: { injectionPermission: 'serviceDisabled' },
    },
    stepCount: 6,
    labels: ['Continuer', 'Plus tard'],
  },
}

for (const [name, { options, stepCount, labels }] of Object.entries(VARIANTS)) {
  test(name, async ({ page, openApp, captureScreenshot }) => {
    await page.clock.install()
    await openApp({ ...FIRST_LAUNCH, ...options })
    for (let index = 0; index < stepCount; index += 1) {
      await captureScreenshot(`onboarding-${name}-${index + 1}`)
      await completeStep(page, labels[index < CARD_COUNT ? 0 : 1])
    }
  })
}

test.describe('landscape', () => {
  test.use({ viewport: { width: 568, height: 320 }, safeAreaInsets: {} })

  test('card and permission', async ({ page, openApp, captureScreenshot }) => {
    await page.clock.install()
    await openApp(FIRST_LAUNCH)
    await captureScreenshot('onboarding-landscape-card')
    for (let index = 0; index < CARD_COUNT; index += 1) {
      await completeStep(page, 'Continue')
    }
    await captureScreenshot('onboarding-landscape-permission')
  })
})
