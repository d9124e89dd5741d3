import type { Page } from '@playwright/test'
import type { Pronunciation } from '@/features/settings/settingsSchema'
import { clickButton, openTab } from './appActions'
import type { AppDriver } from './launchDevice'

export async function openCallAudio(page: Page): Promise<void> {
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: /^Call audio/ }).click()
}

export async function openTyping(page: Page): Promise<void> {
  await openTab(page, 'Settings')
  await clickButton(page, 'Typing and pronunciation')
}

export function createNumberedPronunciations(count: number): Pronunciation[] {
  return Array.from({ length: count }, (_, index) => ({
    word: `Name${String(index).padStart(4, '0')}`,
    spokenText: `Sound ${index}`,
  }))
}

/** Settings reads `device.platform` while it renders. */
export async function triggerRenderError(app: AppDriver): Promise<void> {
  const platform = await app.evaluate(({ device }) => device.platform)
  await app.evaluate(({ device }) => {
    Object.defineProperty(device, 'platform', {
      get: () => {
        throw new Error('Injected render error')
      },
    })
  })
  await openTab(app.page, 'Settings')
  await app.page.getByText('Something went wrong').waitFor()
  await app.evaluate(({ device }, value) => {
    Object.defineProperty(device, 'platform', { value })
  }, platform)
}
