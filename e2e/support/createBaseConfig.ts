import { existsSync } from 'node:fs'
import path from 'node:path'
import type { PlaywrightTestConfig } from '@playwright/test'

export const PROJECT_ROOT = path.resolve(__dirname, '../..')

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']
const VITE_ARGUMENTS = '--config dev/vite.config.mts --logLevel error'
const previewPort = process.env.PREVIEW_PORT ?? '4173'

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? []
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command))
    ).find(existsSync)
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.'
    )
  }
  return executablePath
}

/** Builds and serves the preview. Runs with different `PREVIEW_PORT`s can coexist. */
export function createBaseConfig(): PlaywrightTestConfig {
  const baseURL = `http://localhost:${previewPort}`
  return {
    testMatch: '**/*.spec.ts',
    outputDir: path.join(PROJECT_ROOT, `build/preview-${previewPort}/results`),
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL,
      actionTimeout: 20_000,
      viewport: { width: 390, height: 844 },
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
        ],
      },
    },
    webServer: {
      command: `npx vite build ${VITE_ARGUMENTS} && npx vite preview ${VITE_ARGUMENTS}`,
      cwd: PROJECT_ROOT,
      env: { PREVIEW_PORT: previewPort },
      url: baseURL,
      timeout: 300_000,
    },
  }
}
