import type { Locator, Page } from '@playwright/test'
import type { AppDriver } from './launchDevice'

export function getDraftInput(page: Page): Locator {
  return page.getByTestId('composer').getByRole('textbox')
}

export function getTranscriptLines(page: Page): Locator {
  return page.getByTestId('transcript-line')
}

export async function sendLine(page: Page, text: string): Promise<void> {
  await getDraftInput(page).fill(text)
  await getDraftInput(page).press('Enter')
}

export async function joinCall(app: AppDriver): Promise<void> {
  await app.evaluate((services) => services.callObserver.connectCall())
  await app.page.getByRole('button', { name: 'Call detected – Join' }).click()
}
