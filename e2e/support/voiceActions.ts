import { expect, type Locator, type Page } from '@playwright/test'
import { openTab } from './appActions'

const SCROLL_STEP = 240

/** Scrolls down until the virtualized list has rendered the row. */
export async function scrollToVoice(
  page: Page,
  name: RegExp
): Promise<Locator> {
  const row = page.getByRole('radio', { name })
  await page.mouse.move(160, 300)
  await expect(async () => {
    if (!(await row.isVisible())) await page.mouse.wheel(0, SCROLL_STEP)
    await expect(row).toBeVisible({ timeout: 100 })
  }).toPass({ intervals: [0] })
  return row
}

export async function clickVoice(page: Page, name: RegExp): Promise<void> {
  const row = await scrollToVoice(page, name)
  await row.click()
}

export async function selectLanguage(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Language:/ }).click()
  await page.getByRole('dialog').getByRole('radio', { name }).click()
}

/** Opens it from Ava, a locked voice of the iOS catalog. */
export async function openPaywall(page: Page): Promise<void> {
  await openTab(page, 'Voices')
  await clickVoice(page, /^Ava,/)
}
