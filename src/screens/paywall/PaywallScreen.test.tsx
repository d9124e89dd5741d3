import { act, fireEvent, screen } from '@testing-library/react-native'
import { milliseconds } from 'date-fns/milliseconds'
import { AccessibilityInfo } from 'react-native'
import { MONTHLY_PLAN } from '@dev/fakes/createFakeBilling'
import {
  advanceTime,
  openTab,
  pressButton,
  pressRadio,
} from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'
import {
  PREMIUM_VOICE,
  renderPaywall,
  renderVoices,
} from '@dev/testing/voiceActions'
import { config } from '@/config'

jest.useFakeTimers()
afterEach(() => jest.restoreAllMocks())

function getPremiumVoiceRow() {
  return screen.getByRole('radio', { name: /^Ava/ })
}

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const { services } = await renderPaywall()
    await pressRadio(/Monthly/)

    await pressButton('Purchase')

    expect(services.billing.account.getState().productId).toBe(MONTHLY_PLAN.id)
  })

  it('returns to Voices and selects the voice that was locked', async () => {
    await renderPaywall()

    await pressButton('Purchase')

    expect(getPremiumVoiceRow()).toBeChecked()
  })

  it.each([
    [true, /history is now kept on this phone/],
    [false, /Call history is off/],
  ])('confirms with keepHistory=%s', async (keepHistory, expectedText) => {
    await renderPaywall({ settings: { keepHistory } })

    await pressButton('Purchase')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each([
    ['cancelled', /You have not been charged/],
    ['failed', /did not go through/],
    ['pending', /waiting for approval/],
  ])(
    'stays open and explains a %s purchase',
    async (purchaseOutcome, expectedText) => {
      await renderPaywall({ billing: { purchaseOutcome } })

      await pressButton('Purchase')

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
    }
  )

  it('succeeds when a pending purchase completes', async () => {
    const { services } = await renderPaywall({
      billing: { purchaseOutcome: 'pending' },
    })
    await pressButton('Purchase')

    services.billing.completePendingPurchase()
    await advanceTime(500)

    expect(getPremiumVoiceRow()).toBeChecked()
  })

  it('keeps the built-in terms open when Premium starts', async () => {
    const { services } = await renderPaywall()
    await pressButton('Terms')

    services.billing.grantPremium()
    await advanceTime(500)

    expect(screen.getByText('Premium is active')).toBeOnTheScreen()
    expect(screen.queryByRole('tab', { name: 'Voices' })).toBeNull()
  })

  it('does not change the voice when Premium starts after closing', async () => {
    const { services } = await renderPaywall()
    await pressButton('Close')

    services.billing.grantPremium()
    await openTab('Talk')
    await openTab('Voices')

    expect(getPremiumVoiceRow()).not.toBeChecked()
  })

  it('sends one request for a repeated tap', async () => {
    const { services } = await renderPaywall()
    const purchaseSpy = jest.spyOn(services.billing, 'purchase')
    services.billing.suspendCalls('purchase')

    await pressButton('Purchase')
    await pressButton('Purchase')

    expect(purchaseSpy).toHaveBeenCalledTimes(1)
  })
})

describe('restore', () => {
  it('unlocks an existing subscription', async () => {
    await renderPaywall({
      billing: { requiresRestore: true },
      beforeMount: ({ billing }) => billing.grantPremium(),
    })

    await pressButton('Restore')

    expect(getPremiumVoiceRow()).toBeChecked()
  })

  it.each([
    [true, /Nothing to restore/],
    [false, /could not be restored/],
  ])(
    'explains the failure with isReachable=%s',
    async (isReachable, expectedText) => {
      await renderPaywall({ billing: { isReachable } })

      await pressButton('Restore')

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
    }
  )
})

describe('offer', () => {
  it('disables Purchase while the plans load', async () => {
    await renderPaywall({
      beforeMount: ({ billing }) => billing.suspendCalls('getPlans'),
    })

    expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled()
  })

  it('announces that the store is unavailable', async () => {
    await renderPaywall({ billing: { isReachable: false } })

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^The store is unavailable/)
    )
  })

  it('loads the plans on Retry after the store was unavailable', async () => {
    await renderPaywall({
      beforeMount: ({ billing }) => billing.failNextCall('getPlans'),
    })

    await pressButton('Retry')

    expect(await screen.findByText('$39.99')).toBeOnTheScreen()
  })

  it.each([
    ['ios', /^\$39.99 a year, renewed automatically. Cancel.*App Store/],
    ['android', /^\$39.99 a year, renewed automatically. Cancel.*Google Play/],
  ])('states the renewal terms on %s', async (platform, expectedText) => {
    await renderPaywall({ platform })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('omits Personal Voice where it is unsupported', async () => {
    await renderPaywall({ personalVoice: { authorization: 'unsupported' } })

    expect(screen.getByText('Premium voices')).toBeOnTheScreen()
  })

  it('omits sync in a build with no API address', async () => {
    await renderPaywall({
      beforeMount: ({ httpTransport }) =>
        jest.replaceProperty(httpTransport, 'isConfigured', false),
    })

    expect(screen.getByText('Call history')).toBeOnTheScreen()
  })

  it('opens the configured terms URL', async () => {
    jest.replaceProperty(config, 'termsUrl', 'https://sayline.test/terms')
    const { services } = await renderPaywall()

    await pressButton('Terms')

    expect(services.device.getState().openedUrls).toEqual([config.termsUrl])
  })
})

describe('already Premium', () => {
  it('offers subscription management in place of the plans', async () => {
    const { services } = await renderLibrary({ phrases: [{ text: 'Hello' }] })

    // Premium starts between the tap and the Paywall's first render.
    await act(async () => {
      fireEvent.press(screen.getByText('Get unlimited'))
      services.billing.grantPremium()
      await jest.advanceTimersByTimeAsync(0)
    })
    await pressButton('OK')

    expect(screen.getByText('Manage subscription')).toBeOnTheScreen()
    expect(screen.queryByText('Purchase')).toBeNull()
  })
})

describe('unreachable store', () => {
  it.each([
    [-1, true],
    [1, false],
  ])(
    'at 7 days and %i minute, has isPremium=%s',
    async (minutes, isPremium) => {
      const { services, restartApp } = await renderVoices({
        isPremium: true,
        settings: { voiceId: PREMIUM_VOICE.id },
      })
      services.billing.setState({ isReachable: false })
      jest.setSystemTime(Date.now() + milliseconds({ days: 7, minutes }))

      await restartApp()
      await openTab('Voices')

      expect(
        screen.getByRole('radio', { name: /^Ava/, checked: isPremium })
      ).toBeOnTheScreen()
    }
  )
})
