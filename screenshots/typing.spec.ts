import { clickButton } from '../e2e/support/appActions'
import { openTyping } from '../e2e/support/settingsActions'
import { test } from './support/fixtures'

const pronunciations = [
  { word: 'Siobhan', spokenText: 'Shiv-awn' },
  { word: 'riluzole', spokenText: 'rill-you-zole' },
  { word: 'Loughborough', spokenText: 'Luff-bruh' },
  { word: 'Dr Nguyen', spokenText: 'Doctor Win' },
]

test('empty list and new word', async ({
  page,
  openApp,
  captureScreenshot,
}) => {
  await openApp()
  await openTyping(page)
  await captureScreenshot('typing-empty')

  await clickButton(page, 'Add a word')
  await clickButton(page, 'Save')
  await captureScreenshot('typing-editor-invalid')
})

test('list', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({ pronunciations })
  await openTyping(page)
  await page.getByText('Loughborough').scrollIntoViewIfNeeded()
  await captureScreenshot('typing-list')

  await clickButton(page, 'Delete Dr Nguyen')
  await captureScreenshot('typing-delete')

  await app.evaluate((services) => {
    services.disk.setState({ isFull: true })
    services.callObserver.connectCall()
  })
  await clickButton(page, 'Delete')
  await captureScreenshot('typing-save-error-in-call')
})

test('editor', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ pronunciations })
  await openTyping(page)
  await clickButton(page, 'Edit Dr Nguyen')
  await captureScreenshot('typing-editor')

  await page.getByRole('textbox', { name: 'Word or name' }).fill('siobhan')
  await clickButton(page, 'Save')
  await captureScreenshot('typing-editor-replace')
})

test('hold message', async ({ page, openApp, captureScreenshot }) => {
  await openApp()
  await openTyping(page)
  await page.getByRole('button', { name: 'Wording' }).click()
  await captureScreenshot('typing-hold-message')

  await page.getByRole('textbox').fill('Please stay on the line. '.repeat(9))
  await captureScreenshot('typing-hold-message-too-long')

  await clickButton(page, 'Restore built-in wording')
  await captureScreenshot('typing-hold-message-reset')
})
