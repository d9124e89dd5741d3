import type { Page } from '@playwright/test'
import axe from 'axe-core'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

declare global {
  interface Window {
    axe: typeof axe
  }
}

/** Returns one description for each element that violates WCAG A or AA. */
export async function findAccessibilityViolations(
  page: Page
): Promise<string[]> {
  await page.addScriptTag({ content: axe.source })
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly }),
    WCAG_TAGS
  )
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary = '' }) => `${id}: ${html}\n${failureSummary}`
    )
  )
}
