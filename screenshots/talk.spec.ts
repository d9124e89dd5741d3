import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import type { AppDriver, OpenAppOptions } from '../e2e/support/launchDevice'
import { getDraftInput, joinCall, sendLine } from '../e2e/support/talkActions'
import { expect, test } from './support/fixtures'

const REFERENCE_LINE = 'It’s under Rivera, and the reference is 481902.'
const OPTIONS: OpenAppOptions = {
  ...SAMPLE_LIBRARY,
  speechSynthesizer: { mode: 'manual' },
  callAudio: { injectionPermission: 'granted' },
}

async function speakLine(app: AppDriver, text: string) {
  await sendLine(app.page, text)
  await app.evaluate((services) => services.speechSynthesizer.emitFinish())
}

async function startConversation(app: AppDriver) {
  await app.evaluate((services) => services.callObserver.connectCall())
  await speakLine(app, 'Is it ready to collect?')
  await sendLine(app.page, REFERENCE_LINE)
  await app.evaluate(({ speechSynthesizer }) => {
    speechSynthesizer.emitStart()
    speechSynthesizer.emitWord({ start: 27, end: 36 })
  })
}

test('first use', async ({ openApp, captureScreenshot }) => {
  await openApp()
  await captureScreenshot('talk-empty')
})

test('detected call', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp(OPTIONS)
  await speakLine(app, 'Testing, one two three.')
  await sendLine(page, 'I’d like to order my repeat prescription.')
  await getDraftInput(page).press('Escape')
  await getDraftInput(page).blur()
  await app.evaluate((services) => services.callObserver.connectCall())
  await captureScreenshot('talk-detected')
})

test('speaker prompt', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({
    ...OPTIONS,
    audioPlayer: { mode: 'instant' },
    callAudio: { route: 'headphones' },
    phrases: [],
    recordings: [{ title: 'My name', durationSec: 4, favourite: true }],
  })
  await joinCall(app)
  await page.getByRole('button', { name: 'My name' }).click()
  await startConversation(app)
  await sendLine(page, 'Can we move it to Friday?')
  await getDraftInput(page).blur()
  await captureScreenshot('talk-speaker-prompt')
})

test('pending Greeting', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({
    ...OPTIONS,
    isPremium: true,
    settings: { autoJoin: true, autoPlayGreeting: true },
  })
  await app.evaluate((services) => services.callObserver.connectCall())
  await expect(page.getByText('Greeting about to play')).toBeVisible()
  await captureScreenshot('talk-pending-greeting')
})

const WARNINGS: Record<string, OpenAppOptions> = {
  'no-engine': {
    platform: 'android',
    speechSynthesizer: { isEngineInstalled: false },
  },
  'system-volume': { callAudio: { systemVolume: 0 } },
  'app-volume': { settings: { volume: 0 } },
  'voice-missing': { settings: { voiceId: 'voice.uninstalled' } },
  'voice-locked': { settings: { voiceId: 'voice.en-US.Ava' } },
}

for (const [name, options] of Object.entries(WARNINGS)) {
  test(`${name} warning`, async ({ page, openApp, captureScreenshot }) => {
    await openApp({ speechSynthesizer: { mode: 'instant' }, ...options })
    await sendLine(page, 'Hello, can you hear me?')
    await getDraftInput(page).blur()
    await captureScreenshot(`talk-warning-${name}`)
  })
}

test('line menu and spelling', async ({ page, openApp, captureScreenshot }) => {
  await speakLine(await openApp(OPTIONS), REFERENCE_LINE)
  await getDraftInput(page).blur()
  await page.getByRole('button', { name: 'More actions' }).click()
  await captureScreenshot('talk-line-menu')
  await page.getByRole('button', { name: 'Spell a word' }).click()
  await captureScreenshot('talk-spelling')
})

test('large text', async ({ page, openApp, captureScreenshot }) => {
  await speakLine(await openApp(OPTIONS), REFERENCE_LINE)
  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('button', { name: 'Show in large text' }).click()
  await expect(page.getByRole('button', { name: 'Flip' })).toBeVisible()
  await captureScreenshot('talk-large-text')
  await page.getByRole('button', { name: 'Flip' }).click()
  await captureScreenshot('talk-large-text-flipped')
})

test('line suggestion', async ({ page, openApp, captureScreenshot }) => {
  await startConversation(await openApp(OPTIONS))
  await getDraftInput(page).fill('I would li')
  await expect(page.getByRole('button', { name: 'Complete as' })).toBeVisible()
  await captureScreenshot('talk-line-suggestion')
})

test('French', async ({ page, openApp, captureScreenshot }) => {
  const app = await openApp({
    ...OPTIONS,
    phrases: [],
    recordings: [],
    languageTags: ['fr-FR'],
  })
  await captureScreenshot('talk-french-empty')
  await app.evaluate((services) => services.callObserver.connectCall())
  await speakLine(app, 'Bonjour, je vous appelle pour mon ordonnance.')
  await getDraftInput(page).fill('Bon')
  await captureScreenshot('talk-french-call')
})

// Chromium has no on-screen keyboard. A `keyboard` viewport is the screen less
// the part of the keyboard above the tab bar, which leaves Talk the same area.
const VIEWPORTS = {
  'keyboard-390x844': { width: 390, height: 569, top: 47 },
  'keyboard-375x667': { width: 375, height: 468, top: 20 },
  'keyboard-320x568': { width: 320, height: 376, top: 20 },
  'keyboard-landscape': { width: 844, height: 235, top: 0 },
  landscape: { width: 844, height: 390, top: 0 },
  tablet: { width: 820, height: 1180, top: 24 },
}

for (const [name, { top, ...viewport }] of Object.entries(VIEWPORTS)) {
  test.describe(name, () => {
    test.use({ safeAreaInsets: { top } })

    test('typing while a line plays', async ({
      page,
      openApp,
      captureScreenshot,
    }) => {
      const app = await openApp(OPTIONS)
      await startConversation(app)
      await getDraftInput(page).fill('Can I pick it up to')
      await page.getByRole('button', { name: 'Insert today' }).waitFor()
      await page.setViewportSize(viewport)
      await captureScreenshot(`talk-${name}`)
      await app.evaluate(({ callAudio }) =>
        callAudio.setState({ route: 'earpiece', isInjectionAccepted: false })
      )
      await captureScreenshot(`talk-${name}-warning`)
    })
  })
}
