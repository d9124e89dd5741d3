import { expect, test } from './support/fixtures'
import { sendLine } from './support/talkActions'

const LINE = 'The name on the account is Rivera and the street is Alder Road.'

test('spells nothing after a repeated tap on Spell a word', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ speechSynthesizer: { mode: 'instant' } })
  await sendLine(page, LINE)
  await page.getByRole('button', { name: 'More actions' }).click()

  await page
    .getByRole('button', { name: 'Spell a word' })
    .dblclick({ position: { x: 30, y: 28 } })

  await expect(page.getByRole('button', { name: 'Spell Rivera' })).toBeVisible()
  expect(await app.getSpokenTexts()).toEqual([LINE])
})
