import { clickButton, openTab } from './support/appActions'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import {
  clickVoice,
  scrollToVoice,
  selectLanguage,
} from './support/voiceActions'

test('shows a denied Personal Voice as unavailable and keeps the current voice', async ({
  page,
  openApp,
}) => {
  const app = await openApp({
    personalVoice: { authorization: 'denied' },
    settings: { voiceId: 'voice.en-US.Samantha' },
  })
  await openTab(page, 'Voices')

  await clickButton(page, 'Open Settings')

  await expect(page.getByText('Unavailable', { exact: true })).toBeInViewport()
  expect(
    await app.evaluate(({ device }) => device.getState().openedSystemScreens)
  ).toEqual(['personalVoiceSettings'])
  await expect(await scrollToVoice(page, /^Samantha,/)).toBeChecked()
})

test('selects each of two voices with the same name', async ({
  page,
  openApp,
}) => {
  await openApp({ isPremium: true })
  await openTab(page, 'Voices')

  await clickVoice(page, /^Robin, United States/)
  await expect(page.getByText('Robin · English (United States)')).toBeAttached()

  await selectLanguage(page, 'Spanish')
  await clickVoice(page, /^Robin, Spain/)
  await expect(page.getByText('Robin · Spanish (Spain)')).toBeAttached()
})

test('renders only the visible rows of 500 voices', async ({
  page,
  openApp,
}) => {
  await openApp({
    beforeMount: ({ speechSynthesizer }) =>
      speechSynthesizer.setVoiceCount(500),
  })
  await openTab(page, 'Voices')

  await scrollToVoice(page, /^Ava,/)

  expect(await page.getByRole('radio').count()).toBeLessThan(40)
})

test('has no accessibility violation', async ({ page, openApp }) => {
  await openApp()
  await openTab(page, 'Voices')
  await scrollToVoice(page, /^Samantha,/)

  expect(await findAccessibilityViolations(page)).toEqual([])
})
