import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { clickButton } from './support/appActions'
import { expect, test } from './support/fixtures'
import {
  getDraftInput,
  getTranscriptLines,
  joinCall,
  sendLine,
} from './support/talkActions'

/** Two lines of text and their caption. */
const TWO_LINE_HEIGHT = 71

const LANDSCAPE_KEYBOARD_VIEWPORT = { width: 844, height: 235 }

/** Each leaves Talk the area that a phone has above its keyboard. */
const KEYBOARD_VIEWPORTS = [
  { width: 375, height: 468 },
  { width: 320, height: 356 },
  LANDSCAPE_KEYBOARD_VIEWPORT,
]

for (const viewport of KEYBOARD_VIEWPORTS) {
  test(`fits a call and its warning in ${viewport.width} × ${viewport.height}`, async ({
    page,
    openApp,
  }) => {
    await page.setViewportSize(viewport)
    await joinCall(
      await openApp({ ...SAMPLE_LIBRARY, callAudio: { route: 'earpiece' } })
    )

    await getDraftInput(page).fill('A draft of many lines. '.repeat(20))

    for (const name of [
      'Leave',
      'Turn on speaker',
      'Yes',
      'Hide keyboard',
      'Stop',
      'Send',
    ]) {
      await expect(page.getByRole('button', { name }).first()).toBeInViewport({
        ratio: 1,
      })
    }
    const transcriptBox = await page.getByTestId('transcript').boundingBox()
    expect(transcriptBox?.height).toBeGreaterThanOrEqual(TWO_LINE_HEIGHT)
  })
}

test('shows two whole lines above a landscape keyboard', async ({
  page,
  openApp,
}) => {
  await openApp({ speechSynthesizer: { mode: 'instant' } })
  for (const text of ['First', 'Second', 'Third']) await sendLine(page, text)

  await page.setViewportSize(LANDSCAPE_KEYBOARD_VIEWPORT)

  await expect(page.getByRole('button', { name: 'Repeat' })).toHaveCount(0)
  for (const text of ['Second', 'Third'])
    await expect(getTranscriptLines(page).getByText(text)).toBeInViewport({
      ratio: 1,
    })
})

test('keeps the focus when the keyboard splits Talk into two columns', async ({
  page,
  openApp,
}) => {
  await openApp()
  await sendLine(page, 'Hello')

  await page.setViewportSize(LANDSCAPE_KEYBOARD_VIEWPORT)

  await expect(page.getByRole('button', { name: 'Repeat' })).toHaveCount(0)
  await expect(getDraftInput(page)).toBeFocused()
})

test.describe('with a long transcript', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ speechSynthesizer: { mode: 'instant' } })
    for (let number = 1; number <= 30; number += 1)
      await sendLine(page, `Line ${number}`)
  })

  test('shows a new line after scrolling up', async ({ page }) => {
    await page.getByTestId('transcript').hover()
    await page.mouse.wheel(0, -5000)
    await expect(page.getByText('Line 1', { exact: true })).toBeInViewport()

    await sendLine(page, 'The newest line')

    await expect(
      getTranscriptLines(page).filter({ hasText: 'newest' })
    ).toBeInViewport({ ratio: 0.99 })
  })

  test('keeps the last line in view when the height shrinks', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 500 })

    await expect(
      getTranscriptLines(page).filter({ hasText: 'Line 30' })
    ).toBeInViewport({ ratio: 0.99 })
  })
})

test('moves no control while a line plays and suggestions change', async ({
  page,
  openApp,
}) => {
  await openApp({ speechSynthesizer: { mode: 'manual' } })
  await getDraftInput(page).focus()
  const getControlBoxes = () =>
    Promise.all(
      ['Yes', 'Stop', 'Send'].map((name) =>
        page.getByRole('button', { name, exact: true }).boundingBox()
      )
    )
  const expectedBoxes = await getControlBoxes()

  await sendLine(page, 'Is it ready yet?')
  await page.keyboard.type('Is it')
  await page.getByRole('button', { name: 'Complete as' }).waitFor()

  expect(await getControlBoxes()).toEqual(expectedBoxes)
})

test('hides the keyboard', async ({ page, openApp }) => {
  await openApp()
  await getDraftInput(page).focus()

  await clickButton(page, 'Hide keyboard')

  await expect(getDraftInput(page)).not.toBeFocused()
})
