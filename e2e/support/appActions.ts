import type { Page } from '@playwright/test'

const TAB_LABELS = {
  Talk: /Talk|Parler/,
  Library: /Library|Bibliothèque/,
  Voices: /Voices|Voix/,
  History: /History|Historique/,
  Settings: /Settings|Réglages/,
}

/** `pauseAt` rejects a time that the page's clock has already passed. */
const PAUSE_OFFSET_MS = 60_000

/** An empty list repeats the header's add button, so the first match is used. */
export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click()
}

export async function openTab(
  page: Page,
  name: keyof typeof TAB_LABELS
): Promise<void> {
  await page.getByRole('tab', { name: TAB_LABELS[name] }).click()
}

/** Requires `page.clock.install()`. */
export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS)
}
