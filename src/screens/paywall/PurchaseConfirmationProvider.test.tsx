import { act, screen } from '@testing-library/react-native'
import { advanceTime, openTab, pressButton } from '@dev/testing/appActions'
import { sendLine } from '@dev/testing/talkActions'
import { renderPaywall } from '@dev/testing/voiceActions'

jest.useFakeTimers()

describe('a pending purchase that completes after the Paywall closed', () => {
  const CONFIRMATION_TEXT = /history is now kept on this phone/

  async function closeWithPendingPurchase() {
    const app = await renderPaywall({ billing: { purchaseOutcome: 'pending' } })
    await pressButton('Purchase')
    await pressButton('Close')
    return app
  }

  async function completePurchase({ billing }) {
    billing.completePendingPurchase()
    await advanceTime(500)
  }

  it('is confirmed', async () => {
    const { services } = await closeWithPendingPurchase()

    await completePurchase(services)

    expect(screen.getByText(CONFIRMATION_TEXT)).toBeOnTheScreen()
  })

  it('is confirmed at the next launch', async () => {
    const { services, restartApp } = await closeWithPendingPurchase()
    services.billing.setState({ isReachable: false })
    await completePurchase(services)
    services.billing.setState({ isReachable: true })

    await restartApp()

    expect(await screen.findByText(CONFIRMATION_TEXT)).toBeOnTheScreen()
  })

  it('is confirmed only once', async () => {
    const { services, restartApp } = await closeWithPendingPurchase()
    await completePurchase(services)
    await pressButton('OK')

    await restartApp()
    await advanceTime(500)

    expect(screen.queryByText(CONFIRMATION_TEXT)).toBeNull()
  })

  it('is not confirmed until the call ends', async () => {
    const { services } = await closeWithPendingPurchase()
    await act(async () => services.callObserver.connectCall())
    await completePurchase(services)
    expect(screen.queryByText(CONFIRMATION_TEXT)).toBeNull()

    await act(async () => services.callObserver.endCall())

    expect(screen.getByText(CONFIRMATION_TEXT)).toBeOnTheScreen()
  })

  it('is not confirmed during speech', async () => {
    const { services } = await closeWithPendingPurchase()
    await openTab('Talk')
    await sendLine('Hello')

    await completePurchase(services)

    expect(screen.queryByText(CONFIRMATION_TEXT)).toBeNull()
  })
})
