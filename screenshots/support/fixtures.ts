import path from 'node:path'
import { expect } from '@playwright/test'
import { PROJECT_ROOT } from '../../e2e/support/createBaseConfig'
import { findAccessibilityViolations } from '../../e2e/support/findAccessibilityViolations'
import { test as appTest } from '../../e2e/support/fixtures'

/** Playwright cannot fast-forward animations that JavaScript drives. */
const ANIMATION_DELAY_MS = 400

export interface ScreenshotOptions {
  safeAreaInsets: Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>
}

interface ScreenshotFixtures {
  /**
   * Writes `build/screenshots/<name>.<project>.png`, and fails the test if axe
   * finds a WCAG A or AA violation in that state.
   */
  captureScreenshot: (name: string) => Promise<void>
}

export const test = appTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeAreaInsets: [{}, { option: true }],
  page: async ({ page, context, safeAreaInsets }, use) => {
    const session = await context.newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    })
    await use(page)
  },
  captureScreenshot: ({ page }, use, { project }) =>
    use(async (name) => {
      await page.waitForTimeout(ANIMATION_DELAY_MS)
      await page.screenshot({
        path: path.join(
          PROJECT_ROOT,
          `build/screenshots/${name}.${project.name}.png`
        ),
        animations: 'disabled',
      })
      expect.soft(await findAccessibilityViolations(page), name).toEqual([])
    }),
})

export { expect }
