import { clickButton, openTab } from './support/appActions'
import { expect, test } from './support/fixtures'
import {
  getDraftInput,
  getTranscriptLines,
  joinCall,
  sendLine,
} from './support/talkActions'

const INSTANT_SPEECH = { speechSynthesizer: { mode: 'instant' } } as const

test('speaks a sent line in the default voice', async ({ page, openApp }) => {
  const app = await openApp()

  await getDraftInput(page).fill('Hello, can you hear me?')
  await clickButton(page, 'Send')

  await expect(getTranscriptLines(page)).toContainText(
    'Hello, can you hear me?'
  )
  expect(
    await app.evaluate((services) => services.speechSynthesizer.utterances)
  ).toMatchObject([{ text: 'Hello, can you hear me?', voiceId: null }])
})

test('joins a detected call and plays nothing', async ({ page, openApp }) => {
  const app = await openApp({
    phrases: [{ text: 'Hello', category: 'greeting' }],
  })

  await joinCall(app)

  await expect(page.getByText(/In call – 00:0[2-9]/)).toBeVisible()
  expect(await app.getSpokenTexts()).toEqual([])
})

test('Stop halts the first line and drops the second', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ speechSynthesizer: { mode: 'manual' } })
  await joinCall(app)
  await sendLine(page, 'First')
  await sendLine(page, 'Second')

  await clickButton(page, 'Stop')

  await expect(getTranscriptLines(page)).toContainText(['Stopped', 'Stopped'])
  expect(await app.getSpokenTexts()).toEqual(['First'])
})

test('keeps the draft through a rotation and a change of tab', async ({
  page,
  openApp,
}) => {
  await openApp()
  await getDraftInput(page).fill('My address is')

  await page.setViewportSize({ width: 844, height: 390 })
  await openTab(page, 'Library')
  await openTab(page, 'Talk')

  await expect(getDraftInput(page)).toHaveValue('My address is')
})

test('keeps the draft and its focus on Yes and Repeat', async ({
  page,
  openApp,
}) => {
  const app = await openApp(INSTANT_SPEECH)
  await getDraftInput(page).fill('I need')

  await clickButton(page, 'Yes')
  await clickButton(page, 'Repeat: Yes')

  await expect.poll(app.getSpokenTexts).toEqual(['Yes', 'Yes'])
  await expect(getDraftInput(page)).toHaveValue('I need')
  await expect(getDraftInput(page)).toBeFocused()
})

test('stays silent until Send by default', async ({ page, openApp }) => {
  const app = await openApp()

  await getDraftInput(page).pressSequentially('I want. ')

  expect(await app.getSpokenTexts()).toEqual([])
})

test('speaks each finished sentence when set to', async ({ page, openApp }) => {
  const app = await openApp({ settings: { speakEachSentence: true } })

  await getDraftInput(page).pressSequentially('Ask Dr. Vale. Then')

  expect(await app.getSpokenTexts()).toEqual(['Ask Dr. Vale.'])
  await expect(getDraftInput(page)).toHaveValue('Then')
})

test('reads codes digit by digit and shows them as typed', async ({
  page,
  openApp,
}) => {
  const text = 'Code 481902, call 202-555-0147. It costs $1,250.'
  const app = await openApp(INSTANT_SPEECH)

  await sendLine(page, text)

  await expect
    .poll(app.getSpokenTexts)
    .toEqual([
      'Code 4 8 1, 9 0 2, call 2 0 2, 5 5 5, 0 1 4 7.',
      'It costs $1,250.',
    ])
  await expect(getTranscriptLines(page)).toContainText(text)
})

test('applies a pronunciation for the engine only', async ({
  page,
  openApp,
}) => {
  const app = await openApp({
    pronunciations: [{ word: 'Zoë', spokenText: 'Zo-ee' }],
  })

  await sendLine(page, 'Zoë and Zoëlle')

  expect(await app.getSpokenTexts()).toEqual(['Zo-ee and Zoëlle'])
  await expect(getTranscriptLines(page)).toContainText('Zoë and Zoëlle')
})

test('spells a word', async ({ page, openApp }) => {
  const app = await openApp(INSTANT_SPEECH)
  await sendLine(page, 'Ada')

  await clickButton(page, 'More actions: Ada')
  await clickButton(page, 'Spell a word')
  await clickButton(page, 'Spell Ada')

  await expect
    .poll(app.getSpokenTexts)
    .toEqual(['Ada', 'A as in Alpha, D as in Delta, A as in Alpha'])
})

test('suggests an earlier line', async ({ page, openApp }) => {
  await openApp()
  await sendLine(page, 'Is it ready yet?')
  await page.keyboard.type('Is it')

  await clickButton(page, 'Complete as: Is it ready yet?')

  await expect(getDraftInput(page)).toHaveValue('Is it ready yet?')
})

test('continues typing after a word suggested inside the draft', async ({
  page,
  openApp,
}) => {
  await openApp()
  await getDraftInput(page).fill(' Sam')
  await page.keyboard.press('Home')
  await page.keyboard.insertText('Thank y')

  await clickButton(page, 'Insert you')
  await page.keyboard.type(',')

  await expect(getDraftInput(page)).toHaveValue('Thank you, Sam')
})
