import { test as baseTest, expect, type Page } from '@playwright/test'
import {
  launchDevice,
  type AppDriver,
  type OpenAppOptions,
} from './launchDevice'

interface AppFixtures {
  /** Opens a new device with new accounts in the test's `page`. */
  openApp: (options?: OpenAppOptions) => Promise<AppDriver>
  /** Opens another page that shares the first device's store and cloud accounts. */
  openSecondDevice: (options?: OpenAppOptions) => Promise<AppDriver>
  /** Uncaught errors of every page. The test fails unless it ends empty. */
  pageErrors: Error[]
}

async function loadHarness(page: Page): Promise<void> {
  await page.goto('/?harness')
  await page.waitForFunction(() => 'createTestDevice' in window)
}

export const test = baseTest.extend<AppFixtures>({
  pageErrors: [
    async ({ context }, use) => {
      const pageErrors: Error[] = []
      context.on('weberror', (webError) => pageErrors.push(webError.error()))
      await use(pageErrors)
      expect(pageErrors.map((error) => error.stack || error.message)).toEqual(
        []
      )
    },
    { auto: true },
  ],
  openApp: ({ page }, use) =>
    use(async (options) => {
      await loadHarness(page)
      await page.evaluate(() => localStorage.clear())
      return launchDevice(page, options)
    }),
  openSecondDevice: ({ context }, use) =>
    use(async (options) => {
      const page = await context.newPage()
      await loadHarness(page)
      return launchDevice(page, options)
    }),
})

export { expect }
