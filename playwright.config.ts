import { defineConfig } from '@playwright/test'
import { createBaseConfig } from './e2e/support/createBaseConfig'

export default defineConfig(createBaseConfig(), { testDir: 'e2e' })
