import type { Page } from '@playwright/test'
import { clickButton, openTab } from './appActions'

export async function openLibrary(
  page: Page,
  segment: 'Phrases' | 'Recordings' = 'Phrases'
): Promise<void> {
  await openTab(page, 'Library')
  await page.getByRole('radio', { name: segment }).click()
}

export async function openRecorder(page: Page): Promise<void> {
  await openLibrary(page, 'Recordings')
  await clickButton(page, 'New recording')
}

/** Drags a row past the delete threshold, and leaves the mouse button down. */
export async function dragRow(page: Page, title: string): Promise<void> {
  const y = await page
    .getByLabel(`Play ${title}`)
    .evaluate((button) => button.getBoundingClientRect().top + 20)
  await page.mouse.move(210, y)
  await page.mouse.down()
  await page.mouse.move(70, y, { steps: 12 })
}
