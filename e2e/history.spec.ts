import { createNumberedSessions } from '@dev/sample-data/sampleHistory'
import { clickButton, openTab, pauseClock } from './support/appActions'
import { expect, test } from './support/fixtures'
import { joinCall, sendLine } from './support/talkActions'

test('shows an ended call with its three lines in order, and replays each', async ({
  page,
  openApp,
}) => {
  const texts = ['One', 'Two', 'Three']
  const app = await openApp({
    isPremium: true,
    speechSynthesizer: { mode: 'instant' },
  })
  await joinCall(app)
  for (const text of texts) await sendLine(page, text)
  await expect.poll(app.getSpokenTexts).toEqual(texts)
  // History omits a line that the engine has received but not started.
  await expect(
    page.getByRole('button', { name: 'Stop', exact: true })
  ).toBeDisabled()
  await app.evaluate(({ callObserver }) => callObserver.endCall())

  await openTab(page, 'History')
  const sessionRows = page.getByRole('button', { name: / · \d+ lines?/ })
  await expect(sessionRows).toHaveText([/3 lines/])
  await sessionRows.click()
  const replayButtons = page.getByRole('button', { name: /^Play / })
  for (const index of texts.keys()) await replayButtons.nth(index).click()

  await expect.poll(app.getSpokenTexts).toEqual([...texts, ...texts])
})

test('loads older calls while scrolling', async ({ page, openApp }) => {
  await openApp({ isPremium: true, history: createNumberedSessions(130) })
  await openTab(page, 'History')
  await page.getByText('Call 1, line 1').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.getByText('Call 130, line 1')).toBeInViewport({
      timeout: 200,
    })
  }).toPass({ intervals: [0] })
})

test('moves the day heading when the first call of the day is deleted', async ({
  page,
  openApp,
}) => {
  const history = [1, 2].map((ageMinutes) => ({
    ageMinutes,
    lines: [`Age ${ageMinutes}`],
  }))
  await page.clock.setFixedTime(new Date(2027, 0, 8, 12))
  await openApp({ isPremium: true, history })
  await openTab(page, 'History')
  await page.getByText('Age 1').click()

  await clickButton(page, 'Delete call')
  await clickButton(page, 'Delete')

  await expect(page.getByRole('button', { name: /Age/ })).toHaveText([/Age 2/])
  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport()
})

test('ignores a repeated tap that lands on a replay button', async ({
  page,
  openApp,
}) => {
  await page.clock.install()
  const app = await openApp({
    isPremium: true,
    history: [{ lines: ['Private'] }],
  })
  await openTab(page, 'History')
  await page.getByText('Private').waitFor()
  await pauseClock(page)
  await page.getByText('Private').click()
  await page.getByLabel('Delete call').waitFor({ state: 'attached' })
  await page.clock.runFor(150)

  await page.getByLabel('Play Private').click({ force: true })
  await page.clock.runFor(1000)

  expect(await app.getSpokenTexts()).toEqual([])
})
