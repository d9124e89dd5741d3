import { clickButton, openTab } from '../e2e/support/appActions'
import { openLibrary } from '../e2e/support/libraryActions'
import {
  clickVoice,
  scrollToVoice,
  selectLanguage,
} from '../e2e/support/voiceActions'
import { test } from './support/fixtures'

const INITIAL_STATES = {
  'personal-denied': { personalVoice: { authorization: 'denied' } },
  'personal-empty': {
    personalVoice: { authorization: 'authorized', hasVoice: false },
  },
  'personal-selected': {
    isPremium: true,
    personalVoice: { authorization: 'authorized' },
    settings: { voiceId: 'voice.personal', usePersonalVoice: true },
  },
  'fallback-missing': { settings: { voiceId: 'voice.removed' } },
  'fallback-locked': { settings: { voiceId: 'voice.en-US.Ava' } },
  'volume-zero': { settings: { volume: 0 } },
  french: { languageTags: ['fr-FR'] },
  'no-engine': {
    platform: 'android',
    speechSynthesizer: { isEngineInstalled: false },
  },
  loading: {
    beforeMount: ({ speechSynthesizer }) => speechSynthesizer.suspendCalls(),
  },
  error: {
    beforeMount: ({ speechSynthesizer }) => speechSynthesizer.failAllCalls(),
  },
}

for (const [stateName, options] of Object.entries(INITIAL_STATES)) {
  test(stateName, async ({ page, openApp, captureScreenshot }) => {
    await openApp(options)
    await openTab(page, 'Voices')
    await captureScreenshot(`voices-${stateName}`)
  })
}

test('list', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({ speechSynthesizer: { mode: 'manual' } })
  await openTab(page, 'Voices')
  await captureScreenshot('voices')
  await scrollToVoice(page, /^Evan,/)
  await page.getByRole('button', { name: 'Preview Ava' }).click()
  await captureScreenshot('voices-premium-preview')
  await app.evaluate(({ speechSynthesizer }) => speechSynthesizer.emitFinish())
  await clickButton(page, 'Language: English')
  await captureScreenshot('voices-languages')
  await clickButton(page, 'Close')
  await clickButton(page, 'Get more voices')
  await captureScreenshot('voices-more-ios')
  await clickButton(page, 'Close')
  await selectLanguage(page, 'All languages')
  await app.evaluate(({ callObserver }) => callObserver.connectCall())
  await captureScreenshot('voices-in-call')
})

test('save error', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp()
  await openTab(page, 'Voices')
  await app.evaluate(({ disk }) => disk.setState({ isFull: true }))
  await clickButton(page, 'Increase Speed')
  await captureScreenshot('voices-save-error')
})

test('android', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ platform: 'android' })
  await openTab(page, 'Voices')
  await captureScreenshot('voices-android')
  await page.mouse.move(160, 300)
  await page.mouse.wheel(0, 5000)
  await captureScreenshot('voices-personal-unsupported')
  await clickButton(page, 'Get more voices')
  await captureScreenshot('voices-more-android')
})

test('picker', async ({ page, openApp, captureScreenshot }) => {
  await openApp()
  await openLibrary(page)
  await clickButton(page, 'New phrase')
  await page.getByRole('button', { name: 'My usual voice' }).click()
  await captureScreenshot('voices-picker')
  await clickVoice(page, /^Daniel,/)
  await captureScreenshot('voices-override')
})
