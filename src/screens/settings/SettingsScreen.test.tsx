import { screen } from '@testing-library/react-native'
import { MONTHLY_PLAN } from '@dev/fakes/createFakeBilling'
import {
  createNumberedPhrases,
  SAMPLE_LIBRARY,
} from '@dev/sample-data/sampleData'
import {
  openTab,
  pressButton,
  renderTab,
  setSwitch,
} from '@dev/testing/appActions'

jest.useFakeTimers({ now: new Date('2030-01-01T12:00:00Z') })

describe('free plan', () => {
  const unreadableLibrary = {
    ...SAMPLE_LIBRARY,
    beforeMount: (services) => services.databaseProvider.library.failAllCalls(),
  }

  it('shows the usage and the limits', async () => {
    await renderTab('Settings', SAMPLE_LIBRARY)

    expect(screen.getByText('7 of 10 phrases')).toBeOnTheScreen()
    expect(screen.getByText('3 of 5 recordings')).toBeOnTheScreen()
    expect(screen.getByText(/200 characters or 30 seconds/)).toBeOnTheScreen()
  })

  it('explains a count above the limit', async () => {
    await renderTab('Settings', { phrases: createNumberedPhrases(11) })

    expect(screen.getByText(/Everything still plays/)).toBeOnTheScreen()
  })

  it('shows the limits without a count when the library is unreadable', async () => {
    await renderTab('Settings', unreadableLibrary)

    expect(screen.getByText('10 phrases and 5 recordings')).toBeOnTheScreen()
    expect(screen.queryByText('0 of 10 phrases')).toBeNull()
  })

  it('loads the library again on Retry', async () => {
    const { services } = await renderTab('Settings', unreadableLibrary)
    services.databaseProvider.library.clearFaults()

    await pressButton('Retry')

    expect(screen.getByText('7 of 10 phrases')).toBeOnTheScreen()
  })

  it.each(['Auto-Join', 'Cloud sync', 'Keep history'])(
    'opens the Paywall from the %s switch',
    async (title) => {
      await renderTab('Settings')

      await setSwitch(`${title}, Premium`, true)

      expect(screen.getByRole('button', { name: 'Purchase' })).toBeOnTheScreen()
    }
  )
})

describe('premium plan', () => {
  function renderSubscription({ platform = 'ios', ...account }) {
    return renderTab('Settings', {
      platform,
      beforeMount: ({ billing }) =>
        billing.account.setState({ productId: MONTHLY_PLAN.id, ...account }),
    })
  }

  it('shows the plan and the end of its period', async () => {
    await renderSubscription({ expiresAt: '2030-02-03T12:00:00.000Z' })

    expect(screen.getByText('Monthly plan')).toBeOnTheScreen()
    expect(
      screen.getByText('Renews or ends on 3 February 2030')
    ).toBeOnTheScreen()
  })

  it.each([
    [
      'the store reports none',
      { platform: 'android', expiresAt: '2030-02-03T12:00:00.000Z' },
    ],
    [
      'it is in the past',
      { expiresAt: '2029-12-30T12:00:00.000Z', isInGracePeriod: true },
    ],
  ])('omits the date when %s', async (_case, account) => {
    await renderSubscription(account)

    expect(screen.getByText('Monthly plan')).toBeOnTheScreen()
    expect(screen.queryByText(/Renews or ends/)).toBeNull()
  })

  it('stays active while the store is unreachable', async () => {
    await renderTab('Settings', {
      isPremium: true,
      beforeMount: ({ billing }) => billing.setState({ isReachable: false }),
    })

    expect(screen.getByText('Active')).toBeOnTheScreen()
  })
})

describe('Restore purchases', () => {
  it('confirms a restored subscription', async () => {
    await renderTab('Settings', {
      billing: { requiresRestore: true },
      beforeMount: ({ billing }) => billing.grantPremium(),
    })

    await pressButton('Restore purchases')

    expect(screen.getByText('Premium is active')).toBeOnTheScreen()
  })

  it('reports an account with no subscription', async () => {
    await renderTab('Settings')

    await pressButton('Restore purchases')

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen()
  })

  it('reports an unreachable store', async () => {
    await renderTab('Settings', { billing: { isReachable: false } })

    await pressButton('Restore purchases')

    expect(screen.getByText(/could not be restored/)).toBeOnTheScreen()
  })

  it('ignores a press while a request is pending', async () => {
    const { services } = await renderTab('Settings')
    services.billing.suspendCalls('restore')
    const restore = jest.spyOn(services.billing, 'restore')

    await pressButton('Restore purchases')
    await pressButton('Restore purchases')

    expect(restore).toHaveBeenCalledTimes(1)
  })
})

describe('Manage subscription', () => {
  it('opens the subscription screen of the store', async () => {
    const { services } = await renderTab('Settings', { isPremium: true })

    await pressButton('Manage subscription')

    expect(services.device.getState().openedSystemScreens).toEqual([
      'subscriptionManagement',
    ])
  })

  it('reports a failure to open it', async () => {
    await renderTab('Settings', {
      beforeMount: ({ billing }) =>
        jest
          .spyOn(billing, 'openSubscriptionManagement')
          .mockRejectedValue(new Error('No handler for the URL')),
    })

    await pressButton('Manage subscription')

    expect(screen.getByText('That did not open')).toBeOnTheScreen()
  })
})

describe('a change that cannot be stored', () => {
  async function enableAutoJoinWithWriteFailure() {
    const app = await renderTab('Settings', { isPremium: true })
    app.services.keyValueStorage.failNextCall('setItem')
    await setSwitch('Auto-Join', true)
    return app
  }

  it('is reported', async () => {
    await enableAutoJoinWithWriteFailure()

    expect(screen.getByText(/could not write/)).toBeOnTheScreen()
  })

  it('survives a restart after Retry', async () => {
    const { restartApp } = await enableAutoJoinWithWriteFailure()

    await pressButton('Retry')
    await restartApp()
    await openTab('Settings')

    expect(screen.getByRole('switch', { name: 'Auto-Join' })).toBeChecked()
  })
})
