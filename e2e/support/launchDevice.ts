import type { JSHandle, Page } from '@playwright/test'
import type { FakeServices } from '@dev/fakes/FakeServices'
import type { DeviceSeed } from '@dev/preview/device/installTestHarness'

export interface OpenAppOptions extends DeviceSeed {
  /** Runs in the page after seeding, so it cannot use the test's variables. */
  beforeMount?: (services: FakeServices) => unknown
}

export interface AppDriver {
  page: Page
  /** Runs a function in the page, with the fakes and an optional argument. */
  evaluate: JSHandle<FakeServices>['evaluate']
  /** The text of every request to the speech engine, in order. */
  getSpokenTexts: () => Promise<string[]>
  /** Kills the app and launches it again on the same device. */
  restartApp: () => Promise<void>
}

export async function launchDevice(
  page: Page,
  { beforeMount, ...seed }: OpenAppOptions = {}
): Promise<AppDriver> {
  await page.evaluate((deviceSeed) => window.createTestDevice(deviceSeed), seed)
  const services = await page.evaluateHandle(() => window.appHost.services)
  if (beforeMount) await services.evaluate(beforeMount)
  await page.evaluate(() => window.appHost.launchApp())

  return {
    page,
    evaluate: services.evaluate.bind(services),
    getSpokenTexts: () =>
      services.evaluate(
        ({ speechSynthesizer }) => speechSynthesizer.spokenTexts
      ),
    restartApp: () =>
      page.evaluate(() => {
        window.appHost.killApp()
        return window.appHost.launchApp()
      }),
  }
}
