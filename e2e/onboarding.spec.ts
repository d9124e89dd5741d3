import { clickButton, pauseClock } from './support/appActions'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import { completeStep, FIRST_LAUNCH } from './support/onboardingActions'
import { getDraftInput } from './support/talkActions'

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
  await page.clock.install()
  const app = await openApp(FIRST_LAUNCH)
  await pauseClock(page)

  await clickButton(page, 'Skip')
  await getDraftInput(page).click()
  await page.keyboard.type('I need help')
  await clickButton(page, 'Send')

  await expect.poll(app.getSpokenTexts).toEqual(['I need help'])
})

test('ignores a repeated tap on Skip that lands on Join', async ({
  page,
  openApp,
}) => {
  const joinButton = page.getByRole('button', { name: 'Join' })
  await page.clock.install()
  await openApp(FIRST_LAUNCH)
  await pauseClock(page)
  await clickButton(page, 'Skip')

  await joinButton.click({ force: true })
  await page.clock.runFor(1000)

  await expect(joinButton).toBeVisible()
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
