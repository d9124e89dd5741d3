import { defineConfig } from '@playwright/test'
import { createBaseConfig } from '../e2e/support/createBaseConfig'
import type { ScreenshotOptions } from './support/fixtures'

const PHONES = [
  {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
]
const COLOR_SCHEMES = ['light', 'dark'] as const

export default defineConfig<ScreenshotOptions>(createBaseConfig(), {
  use: { deviceScaleFactor: 2 },
  projects: PHONES.flatMap((phone) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${colorScheme}-${phone.viewport.width}`,
      use: { ...phone, colorScheme },
    }))
  ),
})
