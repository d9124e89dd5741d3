import { clickButton } from './support/appActions'
import { expect, test } from './support/fixtures'
import { FIRST_LAUNCH } from './support/onboardingActions'
import {
  getDraftInput,
  getTranscriptLines,
  joinCall,
  sendLine,
} from './support/talkActions'

const NEW_DEVICE = {
  ...FIRST_LAUNCH,
  speechSynthesizer: { mode: 'instant' },
} as const

test('a new user orders a pharmacy refill with a reference number', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ ...NEW_DEVICE, callAudio: { route: 'earpiece' } })
  await clickButton(page, 'Skip')

  await test.step('writes the first line before dialling', async () => {
    await getDraftInput(page).fill('I’d like a refill for Rivera.')
    await joinCall(app)
  })
  await test.step('follows the speaker prompt', async () => {
    await expect(page.getByText('Turn on speaker')).toBeVisible()
    await app.evaluate(({ callAudio }) =>
      callAudio.setState({ route: 'speaker' })
    )
    await expect(page.getByText('Turn on speaker')).toBeHidden()
    await clickButton(page, 'Send')
  })
  await test.step('asks for time halfway through the reference', async () => {
    await getDraftInput(page).pressSequentially('It’s 481')
    await clickButton(page, 'One moment')
    await page.keyboard.type('902\n')
  })
  await test.step('repeats the reference', async () => {
    await clickButton(page, 'Repeat: It’s 481902')
  })

  await expect
    .poll(app.getSpokenTexts)
    .toEqual([
      'I’d like a refill for Rivera.',
      'One moment, please.',
      'I’m typing.',
      'It’s 4 8 1, 9 0 2',
      'It’s 4 8 1, 9 0 2',
    ])
})

test('a new user speaks in a video meeting that is not detected', async ({
  page,
  openApp,
}) => {
  const app = await openApp({
    ...NEW_DEVICE,
    speechSynthesizer: { mode: 'manual' },
  })
  await clickButton(page, 'Skip')

  await test.step('joins manually and queues two lines', async () => {
    await clickButton(page, 'Join')
    await expect(page.getByText('Playing through the speaker')).toBeVisible()
    await sendLine(page, 'Morning, everyone.')
    await sendLine(page, 'I have two updates.')
  })
  await test.step('switches to the meeting while they play', async () => {
    await app.evaluate(({ appLifecycle, speechSynthesizer }) => {
      appLifecycle.enterBackground()
      speechSynthesizer.emitFinish()
    })
  })

  await expect
    .poll(app.getSpokenTexts)
    .toEqual(['Morning, everyone.', 'I have two updates.'])
  await expect(page.getByText(/^In call/)).toBeVisible()
})

test('a new user gets through a bank’s phone menu', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ ...NEW_DEVICE, platform: 'android' })
  await clickButton(page, 'Skip')
  await app.evaluate(({ callObserver }) => callObserver.connectCall())

  await test.step('answers the menu without tapping Join', async () => {
    await getDraftInput(page).fill('Lost card')
    await clickButton(page, 'Send')
    await clickButton(page, 'Yes')
    await expect(page.getByText(/^In call/)).toBeVisible()
  })
  await test.step('uses the dialler’s keypad halfway through a line', async () => {
    await getDraftInput(page).fill('Account 3141')
    await app.evaluate(({ appLifecycle }) => appLifecycle.enterBackground())
    await app.evaluate(({ appLifecycle }) => appLifecycle.enterForeground())
    await page.keyboard.type('5926\n')
  })

  await expect
    .poll(app.getSpokenTexts)
    .toEqual(['Lost card', 'Yes', 'Account 3 1 4 1, 5 9 2 6'])
  await app.evaluate(({ callObserver }) => callObserver.endCall())
  await expect(page.getByText('No call')).toBeVisible()
  await expect(getTranscriptLines(page)).toHaveCount(3)
})
