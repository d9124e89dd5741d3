import { clickButton } from './support/appActions'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import { completeStep, FIRST_LAUNCH } from './support/onboardingActions'
import { getDraftInput, sendLine } from './support/talkActions'

const STEP_BUTTON_NAMES = [
  'Continue',
  'Continue',
  'Continue',
  'Set up microphone',
  'Set up Personal Voice',
  'Set up call audio',
]

test('appears on the first launch only', async ({ page, openApp }) => {
  await page.clock.install()
  const app = await openApp(FIRST_LAUNCH)
  for (const name of STEP_BUTTON_NAMES) await completeStep(page, name)
  await expect(getDraftInput(page)).toBeVisible()

  await app.restartApp()

  await expect(getDraftInput(page)).toBeVisible()
})

test('speaks immediately after Skip', async ({ page, openApp }) => {
  const app = await openApp(FIRST_LAUNCH)

  await clickButton(page, 'Skip')
  await sendLine(page, 'I need help')

  await expect.poll(app.getSpokenTexts).toEqual(['I need help'])
})

test('advances on a swipe', async ({ page, openApp }) => {
  await openApp(FIRST_LAUNCH)

  await page.mouse.move(320, 140)
  await page.mouse.down()
  await page.mouse.move(80, 140, { steps: 8 })
  await page.mouse.up()

  await expect(page.getByLabel('Step 2 of 6')).toBeVisible()
})

test('has no accessibility violation', async ({ page, openApp }) => {
  await openApp(FIRST_LAUNCH)

  expect(await findAccessibilityViolations(page)).toEqual([])
})
