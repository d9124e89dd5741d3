import type { Page } from '@playwright/test'
import { clickButton } from './libraryActions'

const REPEATED_TAP_INTERVAL_MS = 500

export const FIRST_LAUNCH = { settings: { onboardingDone: false } }

/** Requires `page.clock.install()`, to skip the repeated-tap interval. */
export async function completeStep(
  page: Page,
  buttonName: string
): Promise<void> {
  await page.clock.fastForward(REPEATED_TAP_INTERVAL_MS)
  await clickButton(page, buttonName)
}
