import type { Page } from '@playwright/test'

export async function openCallAudio(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /^Call audio/ }).click()
}
