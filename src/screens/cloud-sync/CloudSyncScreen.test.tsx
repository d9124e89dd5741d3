import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { createFakeCloudAccount } from '@dev/fakes/createFakeCloudSync'
import { renderApp } from '@dev/testing/renderApp'
import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

async function openSettings({ limits, ...options } = {}) {
  const network = createSyncNetwork(limits)
  const app = await renderApp(
    network.createDeviceOptions({ phrases: [{ text: 'Hello' }], ...options })
  )
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }))
  return { ...app, network }
}

function setSyncSwitch(value) {
  fireEvent(
    screen.getByRole('switch', { name: /Cloud sync/ }),
    'valueChange',
    value
  )
}

describe('Settings rows', () => {
  it('opens the Paywall for a free user', async () => {
    await openSettings({ isPremium: false })

    setSyncSwitch(true)

    expect(await screen.findByText('Sayline Premium')).toBeVisible()
  })

  it('does not offer sync in a build with no server', async () => {
    await openSettings({
      beforeMount: ({ httpTransport }) =>
        jest.replaceProperty(httpTransport, 'isConfigured', false),
    })
    await screen.findByRole('switch', { name: /Keep history/ })

    expect(screen.queryByRole('switch', { name: /Cloud sync/ })).toBeNull()
  })

  it('requests cloud access and syncs when switched on', async () => {
    await openSettings({
      settings: { syncEnabled: false },
      cloudSync: { failure: 'consentRequired' },
    })

    setSyncSwitch(true)

    expect(await screen.findByText('Up to date')).toBeVisible()
  })

  it('shows the pending count', async () => {
    await openSettings({ connectivity: { isOnline: false } })

    expect(await screen.findByText(/1 change waiting/)).toBeVisible()
  })

  it('shows the last sync after an offline restart', async () => {
    const { services, restartApp } = await openSettings()
    await screen.findByText('Up to date')
    await act(async () => services.connectivity.setState({ isOnline: false }))

    await restartApp()
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }))

    expect(await screen.findByText(/^Last synced/)).toBeVisible()
  })

  it('still offers to delete the copy once sync is off', async () => {
    await openSettings()
    await screen.findByText('Up to date')

    setSyncSwitch(false)
    await pressButton(/Sync is off/)

    expect(await screen.findByText('Delete synced copy')).toBeVisible()
  })
})

describe('paused notice', () => {
  it.each([
    ['ios', /Sign in to iCloud/],
    ['android', /Sign in to Google Drive/],
  ])(
    'names the missing cloud account on %s',
    async (platform, expectedText) => {
      await openSettings({ platform, cloudSync: { failure: 'noAccount' } })

      expect(await screen.findByText(expectedText)).toBeVisible()
    }
  )

  it('disappears after a successful Retry', async () => {
    const { services } = await openSettings({
      httpTransport: { serverFault: 500 },
    })
    await screen.findByText(/sync service has a problem/)
    services.httpTransport.setState({ serverFault: null })

    await pressButton('Retry')

    await waitFor(() => expect(screen.queryByText('Sync paused.')).toBeNull())
  })

  it('requests cloud access on Allow', async () => {
    await openSettings({ cloudSync: { failure: 'consentRequired' } })

    await pressButton('Allow')

    expect(await screen.findByText('Up to date')).toBeVisible()
  })
})

describe('consent', () => {
  async function openConsentQuestion() {
    const { services, network } = await openSettings()
    const account = createFakeCloudAccount()
    await screen.findByText('Up to date')
    services.cloudSync.setState({ account })
    await act(async () => services.appLifecycle.enterForeground())
    await pressButton('Review')
    return { network, account }
  }

  it('uploads the library to the other account when accepted', async () => {
    const { network, account } = await openConsentQuestion()

    await pressButton('Merge and sync')

    await waitFor(() =>
      expect(network.getServerAccount(account)?.phrases.size).toBe(1)
    )
  })

  it('turns sync off and uploads nothing when declined', async () => {
    const { network, account } = await openConsentQuestion()

    await pressButton('Turn off sync')

    expect(await screen.findByText('Sync is off')).toBeVisible()
    expect(network.getServerAccount(account)).toBeUndefined()
  })
})

describe('Cloud sync screen', () => {
  it('starts a cycle on Sync now', async () => {
    const { services } = await openSettings()
    await pressButton(/Up to date/)
    services.httpTransport.setState({ serverFault: 429 })

    await pressButton('Sync now')

    expect(await screen.findByText(/sync service is busy/)).toBeVisible()
  })

  it('lists an item that is not synced, with the reason', async () => {
    await openSettings({
      limits: { maxMediaBytes: 1 },
      recordings: [{ title: 'Laugh' }],
    })

    await pressButton(/Some items not synced/)

    expect(
      await screen.findByRole('button', { name: /Laugh/ })
    ).toHaveTextContent(/Too large to sync/)
  })

  it('deletes the synced copy after a confirmation', async () => {
    const { network } = await openSettings()
    await pressButton(/Up to date/)

    await pressButton(/Delete synced copy/)
    await pressButton('Delete')

    expect(await screen.findByText(/^Synced copy deleted/)).toBeVisible()
    expect(network.server.accounts.size).toBe(0)
  })

  it('announces the result of a deletion', async () => {
    const announceMessage = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear()
    await openSettings()
    await pressButton(/Up to date/)

    await pressButton(/Delete synced copy/)
    await pressButton('Delete')

    await waitFor(() =>
      expect(announceMessage).toHaveBeenCalledWith(
        expect.stringMatching(/^Synced copy deleted/)
      )
    )
  })

  it('says why a deletion failed', async () => {
    const { services } = await openSettings()
    await pressButton(/Up to date/)
    await act(async () => services.connectivity.setState({ isOnline: false }))

    await pressButton(/Delete synced copy/)
    await pressButton('Delete')

    expect(
      await screen.findByText(/The deletion did not finish. You are offline/)
    ).toBeVisible()
  })

  it('warns before deleting audio that is not on this phone', async () => {
    await openSettings({
      recordings: [{ title: 'Laugh', mediaState: 'missing' }],
    })
    await pressButton(/Some items not synced/)

    await pressButton(/Delete synced copy/)

    expect(
      await screen.findByText(/1 recording has not downloaded/)
    ).toBeOnTheScreen()
  })
})
