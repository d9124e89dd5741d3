import { expect, test } from './support/fixtures'
import {
  getDraftInput,
  getTranscriptLines,
  sendLine,
} from './support/talkActions'

const INSTANT_SPEECH = { speechSynthesizer: { mode: 'instant' } } as const
const MANUAL_SPEECH = { speechSynthesizer: { mode: 'manual' } } as const
const SIMILAR_LINES = [
  'No',
  'No',
  'Now',
  'No thanks',
  '1',
  '1',
  '12',
  '👍',
  '👍',
]

test('Escape stops speech', async ({ page, openApp }) => {
  await openApp(MANUAL_SPEECH)
  await sendLine(page, 'Hello')

  await page.keyboard.press('Escape')

  await expect(getTranscriptLines(page)).toContainText('Stopped')
})

test('Tab leads from the input to Stop', async ({ page, openApp }) => {
  await openApp({ ...MANUAL_SPEECH, platform: 'android' })
  await sendLine(page, 'Hello')

  await page.keyboard.press('Tab')
  await page.keyboard.press('Enter')

  await expect(getTranscriptLines(page)).toContainText('Stopped')
})

test('keeps what is typed at once after Enter', async ({ page, openApp }) => {
  const app = await openApp()

  await getDraftInput(page).pressSequentially('Hello\nagain')

  await expect(getDraftInput(page)).toHaveValue('again')
  expect(await app.getSpokenTexts()).toEqual(['Hello'])
})

test('speaks similar lines typed without a pause', async ({
  page,
  openApp,
}) => {
  const app = await openApp(INSTANT_SPEECH)

  await getDraftInput(page).pressSequentially(`${SIMILAR_LINES.join('\n')}\n`)

  await expect.poll(app.getSpokenTexts).toEqual(SIMILAR_LINES)
})

test('speaks text pasted over the draft just before Enter', async ({
  page,
  openApp,
}) => {
  const app = await openApp(INSTANT_SPEECH)

  for (const text of SIMILAR_LINES) {
    await getDraftInput(page).fill('Yes')
    await getDraftInput(page).selectText()
    await page.keyboard.insertText(text)
    await page.keyboard.press('Enter')
  }

  await expect.poll(app.getSpokenTexts).toEqual(SIMILAR_LINES)
})

test('does not send on the Enter that confirms an input method', async ({
  page,
  context,
  openApp,
}) => {
  const app = await openApp(INSTANT_SPEECH)
  const session = await context.newCDPSession(page)
  await getDraftInput(page).focus()
  await session.send('Input.imeSetComposition', {
    text: 'はい',
    selectionStart: 2,
    selectionEnd: 2,
  })

  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
  })

  await expect(getDraftInput(page)).toHaveValue('はい')
  expect(await app.getSpokenTexts()).toEqual([])
})
