import { expect, test } from './support/fixtures'

const MAX_TAB_COUNT = 40

async function pressWithKeyboard(page, role, name) {
  const control = page.getByRole(role, { name, exact: true }).first()
  for (let index = 0; index < MAX_TAB_COUNT; index += 1) {
    if (await control.evaluate((element) => element.matches(':focus'))) break
    await page.keyboard.press('Tab')
  }
  await expect(control).toBeFocused()
  await page.keyboard.press('Enter')
}

test('adds and plays a phrase', async ({ page, openApp }) => {
  const app = await openApp()
  await pressWithKeyboard(page, 'tab', 'Library')
  await pressWithKeyboard(page, 'button', 'New phrase')
  await expect(
    page.getByRole('textbox', { name: 'What to say', exact: true })
  ).toBeFocused()

  await page.keyboard.type('Hello')
  await pressWithKeyboard(page, 'button', 'Save')
  await pressWithKeyboard(page, 'button', 'Play Hello')

  await expect.poll(app.getSpokenTexts).toEqual(['Hello'])
})

test('deletes a phrase without a swipe', async ({ page, openApp }) => {
  await openApp({ phrases: [{ text: 'Hello' }] })
  await pressWithKeyboard(page, 'tab', 'Library')

  for (const name of ['Edit Hello', 'Delete phrase', 'Delete']) {
    await pressWithKeyboard(page, 'button', name)
  }

  await expect(page.getByText('No phrases yet – add your first')).toBeVisible()
})

test('deletes a call without a swipe', async ({ page, openApp }) => {
  await openApp({ isPremium: true, history: [{ lines: ['Hello'] }] })
  await pressWithKeyboard(page, 'tab', 'History')

  for (const name of [/Hello/, 'Delete call', 'Delete']) {
    await pressWithKeyboard(page, 'button', name)
  }

  await expect(page.getByText('Calls you join will appear here')).toBeVisible()
})
