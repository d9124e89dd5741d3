import { fireEvent, screen } from '@testing-library/react-native'
import { pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'

beforeEach(() => jest.useFakeTimers())

it.each([
  [/phone’s volume is at zero/, { callAudio: { systemVolume: 0 } }],
  [/Sayline’s volume is at zero/, { settings: { volume: 0 } }],
  [
    /voice is not on this phone/,
    { settings: { voiceId: 'voice.uninstalled' } },
  ],
  [/voice needs Premium/, { settings: { voiceId: 'voice.en-US.Ava' } }],
])('warns %s', async (expectedText, options) => {
  await renderApp(options)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('restores the app volume', async () => {
  const { services } = await renderApp({ settings: { volume: 0 } })

  await pressButton('Turn up')
  await pressButton('Yes')

  expect(services.speechSynthesizer.utterances).toMatchObject([{ volume: 1 }])
})

it('offers to install a missing speech engine', async () => {
  const { services } = await renderApp({
    platform: 'android',
    speechSynthesizer: { isEngineInstalled: false },
  })

  fireEvent.press(await screen.findByRole('button', { name: 'Install' }))

  expect(services.device.getState().openedSystemScreens).toEqual([
    'engineInstaller',
  ])
})

it('dismisses the voice warning', async () => {
  await renderApp({ settings: { voiceId: 'voice.uninstalled' } })

  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }))

  expect(screen.queryByText(/voice is not on this phone/)).toBeNull()
})

it('shortens the warning on a very short screen', async () => {
  await renderApp({ callAudio: { systemVolume: 0 } })

  fireEvent(screen.getByTestId('talk-content'), 'layout', {
    nativeEvent: { layout: { width: 296, height: 280 } },
  })

  expect(await screen.findByText('Volume is at zero')).toBeOnTheScreen()
})
