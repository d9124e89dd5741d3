import type { Page } from '@playwright/test'

/** An empty list repeats the header's add button, so the first match is used. */
export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click()
}

export async function openLibrary(
  page: Page,
  segment: 'Phrases' | 'Recordings' = 'Phrases'
): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).click()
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
