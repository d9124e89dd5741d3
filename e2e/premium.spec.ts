import { milliseconds } from 'date-fns/milliseconds'
import { clickButton, openTab } from './support/appActions'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import { openLibrary } from './support/libraryActions'
import { clickVoice, openPaywall } from './support/voiceActions'

const ACTIVE_VOICE_TEXT = 'Ava · English (United States)'

test('returns from a purchase to the editor with its input', async ({
  page,
  openApp,
}) => {
  await openApp()
  await openLibrary(page)
  await clickButton(page, 'New phrase')
  const textField = page.getByRole('textbox', {
    name: 'What to say',
    exact: true,
  })
  await textField.fill('Good morning')
  await page.getByRole('button', { name: 'My usual voice' }).click()
  await clickVoice(page, /^Ava,/)

  await clickButton(page, 'Purchase')
  await expect(page.getByRole('dialog')).toContainText(
    'history is now kept on this phone'
  )
  await clickButton(page, 'OK')

  await expect(textField).toHaveValue('Good morning')
  await expect(page.getByText('Ava · United States')).toBeVisible()
})

test('restores a subscription', async ({ page, openApp }) => {
  await openApp({
    billing: { requiresRestore: true },
    beforeMount: ({ billing }) => billing.grantPremium(),
  })
  await openPaywall(page)

  await clickButton(page, 'Restore')
  await clickButton(page, 'OK')

  await expect(page.getByText(ACTIVE_VOICE_TEXT)).toBeVisible()
})

test('stays on the Paywall after a cancellation', async ({ page, openApp }) => {
  await openApp({ billing: { purchaseOutcome: 'cancelled' } })
  await openPaywall(page)

  await clickButton(page, 'Purchase')

  await expect(page.getByText('You have not been charged')).toBeInViewport()
  await expect(page.getByRole('button', { name: 'Purchase' })).toBeEnabled()
})

for (const [minutes, expectedText] of [
  [-5, ACTIVE_VOICE_TEXT],
  [5, 'The voice you chose needs Premium'],
]) {
  test(`applies the cached entitlement at 7 days and ${minutes} minutes`, async ({
    page,
    openApp,
  }) => {
    await page.clock.install()
    const app = await openApp({
      isPremium: true,
      settings: { voiceId: 'voice.en-US.Ava' },
    })
    await app.evaluate(({ billing }) =>
      billing.setState({ isReachable: false })
    )
    await page.clock.setSystemTime(
      Date.now() + milliseconds({ days: 7, minutes })
    )

    await app.restartApp()
    await openTab(page, 'Voices')

    await expect(page.getByText(expectedText).last()).toBeVisible()
  })
}

test('has no accessibility violation on the Paywall', async ({
  page,
  openApp,
}) => {
  await openApp()
  await openPaywall(page)
  await page.getByRole('radio', { name: 'Monthly' }).click()

  expect(await findAccessibilityViolations(page)).toEqual([])
})
