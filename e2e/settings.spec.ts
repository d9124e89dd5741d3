import { clickButton, openTab } from './support/appActions'
import { expect, test } from './support/fixtures'
import {
  createNumberedPronunciations,
  openTyping,
  triggerRenderError,
} from './support/settingsActions'
import { getTranscriptLines, sendLine } from './support/talkActions'

test('restoring a purchase unlocks Auto-Join', async ({ page, openApp }) => {
  await openApp({
    billing: { requiresRestore: true },
    beforeMount: (services) => services.billing.grantPremium(),
  })
  await openTab(page, 'Settings')

  await clickButton(page, 'Restore purchases')
  await clickButton(page, 'OK')
  await page.getByRole('switch', { name: 'Auto-Join' }).click()

  await expect(page.getByRole('switch', { name: 'Auto-Join' })).toBeChecked()
})

test('the backdrop of a dialog ignores a repeated tap', async ({
  page,
  openApp,
}) => {
  await openApp()
  await openTab(page, 'Settings')
  await page.clock.setFixedTime('2030-01-01T12:00:00Z')
  await clickButton(page, 'Restore purchases')
  await page.getByRole('dialog').waitFor()

  await page.mouse.click(10, 10)
  await expect(page.getByRole('dialog')).toBeVisible()

  await page.clock.setFixedTime('2030-01-01T12:00:01Z')
  await page.mouse.click(10, 10)
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a pronunciation changes the speech but not the transcript', async ({
  page,
  openApp,
}) => {
  const app = await openApp()
  await openTyping(page)
  await clickButton(page, 'Add a word')
  await page.getByRole('textbox', { name: 'Word or name' }).fill('Siobhan')
  await page.getByRole('textbox', { name: 'How to say it' }).fill('Shiv-awn')
  await clickButton(page, 'Save')
  await page.getByRole('button', { name: 'Edit Siobhan' }).waitFor()
  await app.restartApp()

  await sendLine(page, 'This is Siobhan.')

  await expect.poll(app.getSpokenTexts).toEqual(['This is Shiv-awn.'])
  await expect(getTranscriptLines(page)).toContainText('This is Siobhan.')
})

test('Enter moves from the word to its spoken text', async ({
  page,
  openApp,
}) => {
  await openApp()
  await openTyping(page)
  await clickButton(page, 'Add a word')

  await page.getByRole('textbox', { name: 'Word or name' }).press('Enter')

  await expect(
    page.getByRole('textbox', { name: 'How to say it' })
  ).toBeFocused()
})

test('the list renders only a window of 1,000 pronunciations', async ({
  page,
  openApp,
}) => {
  await openApp({ pronunciations: createNumberedPronunciations(1000) })

  await openTyping(page)

  await expect(page.getByText('Name0000')).toBeVisible()
  expect(await page.getByText(/^Name\d+$/).count()).toBeLessThan(50)
})

test('queued lines are spoken after a render error', async ({
  page,
  openApp,
  pageErrors,
}) => {
  const app = await openApp({ speechSynthesizer: { mode: 'manual' } })
  await sendLine(page, 'First.')
  await sendLine(page, 'Second.')

  await triggerRenderError(app)
  await clickButton(page, 'Back to Talk')
  await app.evaluate((services) => services.speechSynthesizer.emitFinish())

  await expect.poll(app.getSpokenTexts).toEqual(['First.', 'Second.'])
  expect(pageErrors.splice(0)).toHaveLength(1)
})
