import { screen } from '@testing-library/react-native'
import { pressButton, pressRadio } from '@dev/testing/appActions'
import { FREE_VOICE, renderVoices } from '@dev/testing/voiceActions'

jest.useFakeTimers()

const DENIED = { personalVoice: { authorization: 'denied' } }

describe('Personal Voice', () => {
  it('is unavailable when denied, and the current voice is unchanged', async () => {
    await renderVoices({ ...DENIED, settings: { voiceId: FREE_VOICE.id } })

    expect(screen.getByText('Unavailable')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: /^Samantha/ })).toBeChecked()
  })

  it('links to the system settings when denied', async () => {
    const { services } = await renderVoices(DENIED)

    await pressButton('Open Settings')

    expect(services.device.getState().openedSystemScreens).toEqual([
      'personalVoiceSettings',
    ])
  })

  it('reports a settings link that fails', async () => {
    await renderVoices({
      ...DENIED,
      beforeMount: ({ personalVoice }) =>
        jest
          .spyOn(personalVoice, 'openSettings')
          .mockRejectedValue(new Error('openSettings failed')),
    })

    await pressButton('Open Settings')

    expect(screen.getByText('That did not open')).toBeOnTheScreen()
  })

  it('is selectable once authorized', async () => {
    await renderVoices({ isPremium: true })
    await pressButton('Set up')

    await pressRadio(/^My Personal Voice/)

    expect(
      screen.getByRole('radio', { name: /^My Personal Voice/ })
    ).toBeChecked()
  })

  it('is locked for a free user', async () => {
    await renderVoices({ personalVoice: { authorization: 'authorized' } })

    expect(
      screen.getByRole('radio', { name: /^My Personal Voice.*needs Premium/ })
    ).toBeOnTheScreen()
  })

  it('explains how to create one when authorized with no voice', async () => {
    await renderVoices({
      personalVoice: { authorization: 'authorized', hasVoice: false },
    })

    expect(screen.getByText(/^Create yours/)).toBeOnTheScreen()
  })

  it('has no settings link when unsupported', async () => {
    await renderVoices({ platform: 'android' })

    expect(screen.getByText('Not available on this phone')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull()
  })
})
