import { openCallAudio } from '../e2e/support/settingsActions'
import { test } from './support/fixtures'

const connectCall = ({ callObserver }) => callObserver.connectCall()

const INITIAL_STATES = {
  'switch-off': { callAudio: { injectionPermission: 'serviceDisabled' } },
  undetermined: {},
  denied: { callAudio: { injectionPermission: 'denied' } },
  ready: { callAudio: { injectionPermission: 'granted' } },
  injecting: {
    isPremium: true,
    settings: { autoJoin: true },
    callAudio: { injectionPermission: 'granted' },
    beforeMount: connectCall,
  },
  'injection-unavailable': {
    callAudio: {
      injectionPermission: 'granted',
      isInjectionAccepted: false,
      route: 'earpiece',
    },
    beforeMount: connectCall,
  },
  'older-ios': { callAudio: { injectionPermission: 'unsupported' } },
  android: { platform: 'android' },
}

for (const [stateName, options] of Object.entries(INITIAL_STATES)) {
  test(stateName, async ({ page, openApp, captureScreenshot }) => {
    await openApp(options)
    await openCallAudio(page)
    await captureScreenshot(`call-audio-${stateName}`)
  })
}

test('checklist', async ({ page, openApp, captureScreenshot }) => {
  await openApp({
    platform: 'android',
    callAudio: { route: 'headphones', systemVolume: 0 },
  })
  await openCallAudio(page)
  await page.getByText('cannot send tones').scrollIntoViewIfNeeded()
  await captureScreenshot('call-audio-checklist')
})
