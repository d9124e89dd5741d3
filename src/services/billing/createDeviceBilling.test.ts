import NativeBilling from '@modules/specs/NativeBilling'
import { createDeviceBilling } from './createDeviceBilling'

jest.mock('@/config', () => ({ config: { productIds: ['yearly', 'monthly'] } }))
jest.mock('@modules/specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  getPurchases: jest.fn(),
  syncPurchases: jest.fn(),
  openSubscriptionManagement: jest.fn(),
  startObserving: jest.fn(),
  onPurchasesChange: jest.fn(),
}))

const NOW = '2027-03-01T12:00:00.000Z'
const STORE_ERROR = new Error('Store unreachable')

const billing = createDeviceBilling()

beforeEach(() => {
  jest.resetAllMocks()
  jest.useFakeTimers({ now: new Date(NOW) })
  NativeBilling.getPurchases.mockResolvedValue([])
})

describe('getPlans', () => {
  it('lists the products in the configured order', async () => {
    NativeBilling.getProducts.mockResolvedValue([
      { productId: 'monthly', billingPeriod: 'P1M', displayPrice: '4,99 €' },
      { productId: 'yearly', billingPeriod: 'P1Y', displayPrice: '39,99 €' },
    ])

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', period: 'year', displayPrice: '39,99 €' },
      { id: 'monthly', period: 'month', displayPrice: '4,99 €' },
    ])
  })

  it('omits a product that is neither monthly nor yearly', async () => {
    NativeBilling.getProducts.mockResolvedValue([
      { productId: 'monthly', billingPeriod: 'P3M', displayPrice: '£9.99' },
    ])

    expect(await billing.getPlans()).toEqual([])
  })
})

describe('getEntitlement', () => {
  it('is not premium when the store lists no purchase', async () => {
    expect(await billing.getEntitlement()).toEqual({
      isPremium: false,
      productId: null,
      expiresAt: null,
      lastCheckedAt: NOW,
    })
  })

  it('is premium with no expiry for a Google Play purchase', async () => {
    NativeBilling.getPurchases.mockResolvedValue([{ productId: 'monthly' }])

    expect(await billing.getEntitlement()).toEqual({
      isPremium: true,
      productId: 'monthly',
      expiresAt: null,
      lastCheckedAt: NOW,
    })
  })

  it('stays premium after the expiry during an App Store grace period', async () => {
    const expiresAt = '2027-02-27T00:00:00.000Z'
    NativeBilling.getPurchases.mockResolvedValue([
      { productId: 'yearly', expiresAtMs: Date.parse(expiresAt) },
    ])

    expect(await billing.getEntitlement()).toMatchObject({
      isPremium: true,
      expiresAt,
    })
  })

  it('is premium for a product that is no longer on sale', async () => {
    NativeBilling.getPurchases.mockResolvedValue([{ productId: 'retired' }])

    expect(await billing.getEntitlement()).toMatchObject({ isPremium: true })
  })

  it('rejects when the store is unreachable', async () => {
    NativeBilling.getPurchases.mockRejectedValue(STORE_ERROR)

    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR)
  })

  it('never shows the sign-in prompt', async () => {
    await billing.getEntitlement()

    expect(NativeBilling.syncPurchases).not.toHaveBeenCalled()
  })
})

describe('purchase', () => {
  beforeEach(() => {
    NativeBilling.purchaseProduct.mockResolvedValue('purchased')
  })

  it('returns the new entitlement', async () => {
    NativeBilling.getPurchases.mockResolvedValue([{ productId: 'yearly' }])

    expect(await billing.purchase('yearly')).toMatchObject({
      status: 'purchased',
      entitlement: { isPremium: true, productId: 'yearly' },
    })
  })

  it('gives the store nothing but the product id', async () => {
    await billing.purchase('yearly')

    expect(NativeBilling.purchaseProduct.mock.calls).toEqual([['yearly']])
  })

  it.each(['pending', 'cancelled', 'failed'])(
    'returns no entitlement when %s',
    async (status) => {
      NativeBilling.purchaseProduct.mockResolvedValue(status)

      expect(await billing.purchase('yearly')).toEqual({ status })
    }
  )

  it('is pending when the store does not list a paid purchase yet', async () => {
    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' })
  })

  it('is pending when the store becomes unreachable after the payment', async () => {
    NativeBilling.getPurchases.mockRejectedValue(STORE_ERROR)

    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' })
  })

  it('rejects when the store is unreachable before the payment', async () => {
    NativeBilling.purchaseProduct.mockRejectedValue(STORE_ERROR)

    await expect(billing.purchase('yearly')).rejects.toBe(STORE_ERROR)
  })
})

it('restores a purchase that is listed only after a sync', async () => {
  NativeBilling.syncPurchases.mockImplementation(async () => {
    await Promise.resolve()
    NativeBilling.getPurchases.mockResolvedValue([{ productId: 'yearly' }])
  })

  expect(await billing.restore()).toMatchObject({ isPremium: true })
})

it('reports a purchase change from outside the app', () => {
  const listener = jest.fn()
  billing.subscribeToUpdates(listener)
  const [emitPurchasesChange] = NativeBilling.onPurchasesChange.mock.lastCall

  emitPurchasesChange()

  expect(listener).toHaveBeenCalledTimes(1)
})

it("opens the store's subscription management", async () => {
  await billing.openSubscriptionManagement()

  expect(NativeBilling.openSubscriptionManagement).toHaveBeenCalledTimes(1)
})
