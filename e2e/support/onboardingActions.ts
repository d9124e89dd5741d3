import type { Page } from '@playwright/test'
import { REPEAT_INTERVAL_MS } from '@/utils/createTapGuard'
import { clickButton } from './appActions'

export const FIRST_LAUNCH = { settings: { onboardingDone: false } }

/** Requires `page.clock.install()`, to skip the repeated-tap interval. */
export async function completeStep(
  page: Page,
  buttonName: string
): Promise<void> {
  await page.clock.fastForward(REPEAT_INTERVAL_MS)
  await clickButton(page, buttonName)
}
