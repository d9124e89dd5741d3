import { createNumberedPhrases } from '@dev/sample-data/sampleData'
import { clickButton, openTab, pauseClock } from './support/appActions'
import { expect, test } from './support/fixtures'

test('joins automatically and greets once, about 1.5 seconds after connecting', async ({
  page,
  openApp,
}) => {
  await page.clock.install()
  const app = await openApp({
    isPremium: true,
    settings: { autoJoin: true, autoPlayGreeting: true },
    phrases: [{ text: 'Hello', category: 'greeting' }],
  })
  await openTab(page, 'Library')
  await pauseClock(page)

  await app.evaluate(({ callObserver }) => callObserver.connectCall())
  await page.clock.runFor(1400)
  await expect(page.getByText('Greeting about to play')).toBeVisible()
  expect(await app.getSpokenTexts()).toEqual([])

  await page.clock.runFor(200)
  expect(await app.getSpokenTexts()).toEqual(['Hello'])
  await app.evaluate(({ callObserver }) => callObserver.repeatEvent())
  await page.clock.runFor(5000)
  expect(await app.getSpokenTexts()).toEqual(['Hello'])
})

test('sets up a Goodbye from Talk and plays it after a restart', async ({
  page,
  openApp,
}) => {
  const app = await openApp()
  await clickButton(page, 'Goodbye')
  await page.getByRole('textbox', { name: 'Goodbye wording' }).fill('Bye now')
  await clickButton(page, 'Use this Goodbye')
  await page.getByRole('button', { name: 'Change Goodbye' }).waitFor()

  await app.restartApp()
  await clickButton(page, 'Goodbye')

  await expect.poll(app.getSpokenTexts).toEqual(['Bye now'])
})

test('ignores a repeated tap that lands on the auto-play row', async ({
  page,
  openApp,
}) => {
  await page.clock.install()
  await openApp({ isPremium: true })
  await clickButton(page, 'Greeting')
  await page.getByRole('button', { name: 'Use this Greeting' }).waitFor()
  await pauseClock(page)
  await clickButton(page, 'Use this Greeting')
  await page.getByRole('button', { name: 'Change Greeting' }).waitFor()

  await page.getByText('Auto-play Greeting').click({ force: true })

  await expect(page.getByRole('switch')).not.toBeChecked()
})

test('keeps the wording after the Paywall closes', async ({
  page,
  openApp,
}) => {
  await openApp({ phrases: createNumberedPhrases(10) })
  const field = page.getByRole('textbox', { name: 'Greeting wording' })
  await clickButton(page, 'Greeting')
  await field.fill('Hi, it’s Sam.')

  await clickButton(page, 'Use this Greeting')
  await clickButton(page, 'Close')

  await expect(field).toHaveValue('Hi, it’s Sam.')
})
