import { screen } from '@testing-library/react-native'
import { advanceTime, openTab, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'

jest.useFakeTimers()

async function renderCallAudio(options = {}) {
  const app = await renderApp(options)
  await openTab('Settings')
  await pressButton(/Call audio/)
  return app
}

describe('CallAudioScreen', () => {
  it.each(['serviceDisabled', 'denied'])(
    'links to the system switch with injectionPermission=%s',
    async (injectionPermission) => {
      const { services } = await renderCallAudio({
        callAudio: { injectionPermission },
      })

      await pressButton('Open Settings')

      expect(services.device.getState().openedSystemScreens).toEqual([
        'injectionSettings',
      ])
    }
  )

  it('is ready once the permission is granted', async () => {
    await renderCallAudio()

    await pressButton('Ask for permission')

    expect(screen.getByText('Ready for calls')).toBeOnTheScreen()
  })

  it.each([
    [true, 'Sent into the call'],
    [false, 'Use the speaker for this call'],
  ])(
    'reports a joined call with isInjectionAccepted=%s',
    async (isInjectionAccepted, expectedText) => {
      await renderCallAudio({
        isPremium: true,
        settings: { autoJoin: true },
        callAudio: { injectionPermission: 'granted', isInjectionAccepted },
        beforeMount: ({ callObserver }) => callObserver.connectCall(),
      })

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
    }
  )

  it.each([
    ['ios', /With iOS 18.2 or later/],
    ['android', /Android does not let apps add sound to a call/],
  ])(
    'explains the speaker on %s without injection',
    async (platform, expectedText) => {
      await renderCallAudio({
        platform,
        callAudio: { injectionPermission: 'unsupported' },
      })

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
      expect(screen.getByText('Turn on the speaker')).toBeOnTheScreen()
    }
  )

  it('follows the route and the system volume', async () => {
    const { services } = await renderCallAudio()

    services.callAudio.setState({ route: 'headphones', systemVolume: 0 })
    await advanceTime(0)

    expect(screen.getByText('Headphones')).toBeOnTheScreen()
    expect(screen.getByText('0%')).toBeOnTheScreen()
  })
})

describe('useCallAudioSummary', () => {
  it.each([
    ['granted', 'Ready'],
    ['denied', 'Set up'],
    ['unsupported', 'Speaker'],
  ])(
    'summarizes injectionPermission=%s as "%s"',
    async (injectionPermission, expectedText) => {
      await renderApp({ callAudio: { injectionPermission } })

      await openTab('Settings')

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
    }
  )
})
