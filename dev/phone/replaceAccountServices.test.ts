import { YEARLY_PLAN } from '@dev/fakes/createFakeBilling'
import { createFakeServices } from '@dev/fakes/createFakeServices'
import { replaceAccountServices } from './replaceAccountServices'

it('keeps a purchase across a restart', async () => {
  const deviceServices = createFakeServices()
  const firstLaunch = await replaceAccountServices(deviceServices)
  await firstLaunch.billing.purchase(YEARLY_PLAN.id)

  const { billing } = await replaceAccountServices(deviceServices)

  expect(await billing.getEntitlement()).toMatchObject({ isPremium: true })
})
