import { YEARLY_PLAN } from '@dev/fakes/createFakeBilling'
import { createFakeServices } from '@dev/fakes/createFakeServices'
import { createPremium } from './createPremium'

const CACHE_TTL_MS = 7 * 24 * 60 * 60 * 1000

async function startPremium(services) {
  const premium = createPremium(services)
  await premium.loadCachedEntitlement()
  premium.start()
  await jest.advanceTimersByTimeAsync(0)
  return { ...premium, isPremium: () => premium.store.getState().isPremium }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('with the store unreachable', () => {
  it.each([
    [CACHE_TTL_MS, true],
    [CACHE_TTL_MS + 1, false],
  ])(
    'a cache aged %i ms gives isPremium=%s at launch',
    async (ageMs, expected) => {
      const services = createFakeServices({ isPremium: true })
      await startPremium(services)
      services.billing.setState({ isReachable: false })

      jest.advanceTimersByTime(ageMs)

      expect((await startPremium(services)).isPremium()).toBe(expected)
    }
  )

  it('the cache also expires in a running app', async () => {
    const services = createFakeServices({ isPremium: true })
    const premium = await startPremium(services)
    services.billing.setState({ isReachable: false })
    jest.advanceTimersByTime(CACHE_TTL_MS + 1)

    services.appLifecycle.enterForeground()
    await jest.advanceTimersByTimeAsync(0)

    expect(premium.isPremium()).toBe(false)
  })

  it('a corrupt cache grants nothing', async () => {
    const services = createFakeServices({ billing: { isReachable: false } })
    services.keyValueStorage.items.set('entitlement', '{"isPremium":true')

    expect((await startPremium(services)).isPremium()).toBe(false)
  })
})

it('keeps Premium in a grace period after the expiry date', async () => {
  const services = createFakeServices({ isPremium: true })
  services.billing.account.setState({
    expiresAt: '2020-01-01T00:00:00.000Z',
    isInGracePeriod: true,
  })

  expect((await startPremium(services)).isPremium()).toBe(true)
})

it('grants a pending purchase only when the store completes it', async () => {
  const services = createFakeServices({
    billing: { purchaseOutcome: 'pending' },
  })
  const premium = await startPremium(services)
  await premium.purchasePlan(YEARLY_PLAN.id)
  expect(premium.isPremium()).toBe(false)

  services.billing.completePendingPurchase()
  await jest.advanceTimersByTimeAsync(0)

  expect(premium.isPremium()).toBe(true)
})

it('does not treat a subscription found at first launch as an upgrade', async () => {
  const premium = await startPremium(createFakeServices({ isPremium: true }))

  expect(premium.store.getState().isUpgradeUnconfirmed).toBe(false)
})

it('does not let a slow refresh revoke a later purchase', async () => {
  const services = createFakeServices()
  const staleEntitlement = await services.billing.getEntitlement()
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 5000, staleEntitlement))
    )
  const premium = await startPremium(services)

  await premium.purchasePlan(YEARLY_PLAN.id)
  await jest.advanceTimersByTimeAsync(5000)

  expect(premium.isPremium()).toBe(true)
})
