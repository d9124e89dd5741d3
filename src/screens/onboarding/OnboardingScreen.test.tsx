import { fireEvent, screen } from '@testing-library/react-native'
import {
  advanceTime,
  pressButton,
  returnToForeground,
} from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { getDraftInput } from '@dev/testing/talkActions'

jest.useFakeTimers()

const MICROPHONE_INDEX = 3
const CALL_AUDIO_INDEX = 5

async function renderStep(stepIndex, options = {}) {
  const app = await renderApp({
    settings: { onboardingDone: false },
    ...options,
  })
  for (let index = 0; index < stepIndex; index += 1) {
    await pressButton(/Continue|Not now/)
  }
  return app
}

function getPermissions({ permissions, personalVoice, callAudio }) {
  return [
    permissions.getState().microphonePermission,
    personalVoice.getState().authorization,
    callAudio.getState().injectionPermission,
  ]
}

describe('OnboardingScreen', () => {
  it('requests each permission after three cards, then opens Talk', async () => {
    const { services } = await renderStep(MICROPHONE_INDEX)

    await pressButton('Set up microphone')
    await pressButton('Set up Personal Voice')
    await pressButton('Set up call audio')

    expect(getPermissions(services)).toEqual([
      'granted',
      'authorized',
      'granted',
    ])
    expect(getDraftInput()).toBeOnTheScreen()
  })

  it('requests nothing when every permission is postponed', async () => {
    const { services } = await renderStep(CALL_AUDIO_INDEX)

    await pressButton('Not now')

    expect(getPermissions(services)).toEqual(Array(3).fill('undetermined'))
  })

  it.each([0, 1, 2, 3, 4, 5])(
    'opens Talk on Skip at stepIndex=%i',
    async (stepIndex) => {
      await renderStep(stepIndex)

      await pressButton('Skip')

      expect(getDraftInput()).toBeOnTheScreen()
    }
  )

  it('is absent from the second launch', async () => {
    const { restartApp } = await renderStep(0)
    await pressButton('Skip')

    await restartApp()

    expect(getDraftInput()).toBeOnTheScreen()
  })

  it('has only the microphone step on Android', async () => {
    await renderStep(MICROPHONE_INDEX, { platform: 'android' })

    await pressButton('Set up microphone')

    expect(getDraftInput()).toBeOnTheScreen()
  })

  it('continues after a denial', async () => {
    await renderStep(MICROPHONE_INDEX, {
      permissions: { promptResponse: 'denied' },
    })

    await pressButton('Set up microphone')

    expect(screen.getByLabelText('Step 5 of 6')).toBeOnTheScreen()
  })

  it('requests call audio once the system switch is on', async () => {
    const { services } = await renderStep(CALL_AUDIO_INDEX, {
      callAudio: { injectionPermission: 'serviceDisabled' },
    })
    await pressButton('Open Settings')
    services.callAudio.setState({ injectionPermission: 'undetermined' })
    await returnToForeground(services)

    await pressButton('Set up call audio')

    expect(services.callAudio.getState().injectionPermission).toBe('granted')
  })

  it('advances one step for a repeated tap', async () => {
    await renderStep(0)

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }))
    await advanceTime(150)
    await pressButton('Continue')

    expect(screen.getByLabelText('Step 2 of 6')).toBeOnTheScreen()
  })

  it('returns to the previous step', async () => {
    await renderStep(2)

    await pressButton('Back')

    expect(screen.getByLabelText('Step 2 of 6')).toBeOnTheScreen()
  })
})
