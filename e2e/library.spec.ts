import {
  createNumberedPhrases,
  SAMPLE_LIBRARY,
} from '@dev/sample-data/sampleData'
import { clickButton } from './support/appActions'
import { expect, test } from './support/fixtures'
import { dragRow, openLibrary } from './support/libraryActions'

const getPaywallButton = (page) =>
  page.getByRole('button', { name: /^Restore/ })

async function savePhraseText(page, text) {
  await page.getByRole('textbox', { name: 'What to say' }).fill(text)
  await clickButton(page, 'Save')
}

test('opens the Paywall for an 11th free phrase', async ({ page, openApp }) => {
  await openApp({ phrases: createNumberedPhrases(10) })
  await openLibrary(page)

  await clickButton(page, 'New phrase')

  await expect(getPaywallButton(page)).toBeVisible()
  await clickButton(page, 'Close')
  await expect(page.getByText('10 of 10 free phrases')).toBeVisible()
})

test('plays but adds no phrase after Premium expires', async ({
  page,
  openApp,
}) => {
  const phrases = createNumberedPhrases(15)
  const app = await openApp({ isPremium: true, phrases })
  await openLibrary(page)
  await app.evaluate(({ billing }) => billing.expirePremium())

  await page.getByText('Phrase 1', { exact: true }).hover()
  await page.mouse.wheel(0, 1000)
  await clickButton(page, 'Play Phrase 15')
  await clickButton(page, 'New phrase')

  await expect.poll(app.getSpokenTexts).toEqual(['Phrase 15'])
  await expect(getPaywallButton(page)).toBeVisible()
})

test('adds, edits and plays a phrase offline', async ({ page, openApp }) => {
  const app = await openApp({ connectivity: { isOnline: false } })
  await openLibrary(page)

  await clickButton(page, 'New phrase')
  await savePhraseText(page, 'Good morning')
  await clickButton(page, 'Edit Good morning')
  await savePhraseText(page, 'Good evening')
  await clickButton(page, 'Play Good evening')

  await expect.poll(app.getSpokenTexts).toEqual(['Good evening'])
})

test('reveals a phrase added from a scrolled search', async ({
  page,
  openApp,
}) => {
  await openApp({ isPremium: true, phrases: createNumberedPhrases(100) })
  await openLibrary(page)
  await page.getByRole('searchbox').fill('phrase')
  await page.getByText('Phrase 1', { exact: true }).hover()
  await page.mouse.wheel(0, 3000)

  await clickButton(page, 'New phrase')
  await savePhraseText(page, 'Good morning')

  await expect(page.getByLabel('Play Good morning')).toBeInViewport()
})

test('keeps the search focused on a short screen', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openApp(SAMPLE_LIBRARY)
  await openLibrary(page)

  await page.getByRole('searchbox').click()
  await page.keyboard.type('my dentist', { delay: 30 })

  await expect(page.getByRole('searchbox')).toHaveValue('my dentist')
})

test('deletes a swiped row after a confirmation', async ({ page, openApp }) => {
  await openApp({ phrases: [{ text: 'Good morning' }] })
  await openLibrary(page)

  await dragRow(page, 'Good morning')
  await page.mouse.up()
  await clickButton(page, 'Delete')

  await expect(page.getByText('No phrases yet – add your first')).toBeVisible()
})
