import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { createInMemoryServer } from '@dev/sync-server/createInMemoryServer'
import { clickButton, openTab } from '../e2e/support/appActions'
import { openLibrary } from '../e2e/support/libraryActions'
import { test as screenshotTest } from './support/fixtures'

async function routeToServer(context, server) {
  await context.route('/api/**', async (route, request) => {
    const response = await server.fetch(request.url().replace('/api', ''), {
      method: request.method(),
      headers: request.headers(),
      body: request.postDataBuffer(),
    })
    await route.fulfill({
      status: response.status,
      body: Buffer.from(await response.arrayBuffer()),
    })
  })
}

function getStatusRow(page, status) {
  return page.getByRole('button', { name: status })
}

const test = screenshotTest.extend({
  openSyncSettings: ({ context, openApp, page }, use) =>
    use(async (expectedStatus, { limits, ...options } = {}) => {
      const server = createInMemoryServer(limits)
      await routeToServer(context, server)
      const app = await openApp({
        ...SAMPLE_LIBRARY,
        isPremium: true,
        usesSyncServer: true,
        settings: { syncEnabled: true },
        ...options,
      })
      await openTab(page, 'Settings')
      await getStatusRow(page, expectedStatus).scrollIntoViewIfNeeded()
      return { app, server }
    }),
})

test('synced, then deleted', async ({
  page,
  openSyncSettings,
  captureScreenshot,
}) => {
  await openSyncSettings('Up to date')
  await captureScreenshot('sync-settings')

  await getStatusRow(page, 'Up to date').click()
  await captureScreenshot('sync-up-to-date')

  await page.getByText('Delete synced copy').click()
  await captureScreenshot('sync-delete-dialog')

  await clickButton(page, 'Delete')
  await page.getByText(/^Synced copy deleted/).waitFor()
  await captureScreenshot('sync-deleted')
})

test('failed deletion', async ({
  page,
  openSyncSettings,
  captureScreenshot,
}) => {
  const { app } = await openSyncSettings('Up to date')
  await getStatusRow(page, 'Up to date').click()
  await app.evaluate(({ httpTransport }) =>
    httpTransport.setState({ serverFault: 'unreachable' })
  )

  await page.getByText('Delete synced copy').click()
  await clickButton(page, 'Delete')
  await page.getByRole('alert').waitFor()
  await captureScreenshot('sync-delete-failed')
})

test('first sync', async ({ page, openSyncSettings, captureScreenshot }) => {
  await openSyncSettings('Syncing…', {
    beforeMount: ({ cloudSync }) => cloudSync.suspendCalls(),
  })
  await getStatusRow(page, 'Syncing…').click()
  await captureScreenshot('sync-in-progress')
})

test('items not synced', async ({
  page,
  openSyncSettings,
  captureScreenshot,
}) => {
  await openSyncSettings('Some items not synced', {
    limits: { maxAccountRecords: 8 },
  })
  await getStatusRow(page, 'Some items not synced').click()
  await captureScreenshot('sync-items-not-synced')
})

test('offline', async ({ page, openSyncSettings, captureScreenshot }) => {
  await openSyncSettings('Sync paused', { connectivity: { isOnline: false } })
  await captureScreenshot('sync-paused-settings')

  await openLibrary(page)
  await captureScreenshot('sync-paused-library')
})

test('cloud access required', async ({
  page,
  openSyncSettings,
  captureScreenshot,
}) => {
  await openSyncSettings('Sync paused', {
    platform: 'android',
    cloudSync: { failure: 'consentRequired' },
  })
  await getStatusRow(page, 'Sync paused').click()
  await captureScreenshot('sync-access-required')
})

test('another cloud account', async ({
  page,
  openSyncSettings,
  captureScreenshot,
}) => {
  const { app } = await openSyncSettings('Up to date')
  await app.evaluate(({ appLifecycle, cloudSync }) => {
    cloudSync.getState().account.setState({ syncKey: null })
    appLifecycle.enterForeground()
  })
  await openLibrary(page)
  await captureScreenshot('sync-account-notice')

  await clickButton(page, 'Review')
  await captureScreenshot('sync-account-consent')
})

test('copy deleted on another device', async ({
  page,
  openSyncSettings,
  captureScreenshot,
}) => {
  const { server } = await openSyncSettings('Up to date')
  await getStatusRow(page, 'Up to date').click()
  server.accounts.clear()

  await clickButton(page, 'Sync now')
  await page.getByRole('button', { name: 'Upload and sync' }).waitFor()
  await captureScreenshot('sync-upload-consent')
})

test('French', async ({ page, openSyncSettings, captureScreenshot }) => {
  const { server } = await openSyncSettings('À jour', {
    platform: 'android',
    languageTags: ['fr-FR'],
  })
  await captureScreenshot('sync-french-settings')

  await getStatusRow(page, 'À jour').click()
  server.accounts.clear()
  await clickButton(page, 'Synchroniser')
  await page.getByRole('button', { name: 'Envoyer et synchroniser' }).waitFor()
  await captureScreenshot('sync-french-consent')

  await page.getByText('Supprimer la copie synchronisée').click()
  await captureScreenshot('sync-french-delete-dialog')
})
