import { createHash, randomFillSync } from 'node:crypto'
import { createAudioBytes } from '@dev/fakes/audio/syntheticAudio'
import { clickButton, openTab } from './support/appActions'
import { openLibrary } from './support/libraryActions'
import { expect, test as syncTest } from './support/syncFixtures'

const SYNCED_DEVICE = {
  isPremium: true,
  usesSyncServer: true,
  settings: { syncEnabled: true },
}
/** The 30 s poll, with time for the cycle itself. */
const ONE_CYCLE = { timeout: 40_000 }

async function waitUntilSynced({ page }) {
  await openTab(page, 'Settings')
  await expect(page.getByText('Up to date')).toBeVisible()
}

function enterForeground(device) {
  return device.evaluate(({ appLifecycle }) => appLifecycle.enterForeground())
}

function setOnline(device, isOnline) {
  return device.evaluate(
    ({ connectivity }, state) => connectivity.setState(state),
    { isOnline }
  )
}

async function editPhrase(page, buttonName, text) {
  await clickButton(page, buttonName)
  await page
    .getByRole('textbox', { name: 'What to say', exact: true })
    .fill(text)
  await clickButton(page, 'Save')
}

function hashStoredFiles(device) {
  return device.evaluate(({ fileStorage }) =>
    Promise.all([...fileStorage.files.keys()].map(fileStorage.computeSha256))
  )
}

const test = syncTest.extend({
  openDevices: ({ openApp, openSecondDevice }, use) =>
    use(async (firstOptions, secondOptions) => {
      const first = await openApp({ ...SYNCED_DEVICE, ...firstOptions })
      await waitUntilSynced(first)
      return [
        first,
        await openSecondDevice({ ...SYNCED_DEVICE, ...secondOptions }),
      ]
    }),
})

test('syncs a new phrase and its deletion within one cycle', async ({
  openDevices,
}) => {
  test.slow()
  const [first, second] = await openDevices()
  await openLibrary(first.page)
  await openLibrary(second.page)

  await editPhrase(first.page, 'New phrase', 'Good morning')
  await expect(second.page.getByLabel('Play Good morning')).toBeVisible(
    ONE_CYCLE
  )

  await clickButton(second.page, 'Edit Good morning')
  await clickButton(second.page, 'Delete phrase')
  await expect(second.page.getByText(/on all your devices/)).toBeVisible()
  await clickButton(second.page, 'Delete')
  await expect(first.page.getByText(/^No phrases yet/)).toBeVisible(ONE_CYCLE)
})

test('works in airplane mode and syncs on reconnection', async ({
  openDevices,
}) => {
  const [first, second] = await openDevices()
  await setOnline(first, false)
  await openLibrary(first.page)

  await editPhrase(first.page, 'New phrase', 'Good morning')
  await editPhrase(first.page, 'Edit Good morning', 'Good evening')
  await clickButton(first.page, 'Play Good evening')
  await expect.poll(first.getSpokenTexts).toEqual(['Good evening'])
  await expect(
    first.page.getByRole('status').filter({ hasText: /Sync paused.*offline/ })
  ).toBeVisible()

  await setOnline(first, true)
  await waitUntilSynced(first)
  await enterForeground(second)
  await openLibrary(second.page)
  await expect(second.page.getByLabel('Play Good evening')).toBeVisible()
})

test('syncs a recording of several chunks byte for byte', async ({
  openDevices,
}) => {
  const bytes = createAudioBytes({ durationSec: 4, sizeBytes: 2_500_000 })
  randomFillSync(bytes, 100, bytes.length - 200)
  const [first, second] = await openDevices()
  await first.evaluate(
    ({ filePicker }, base64) =>
      filePicker.setNextFile({
        name: 'Laugh.m4a',
        bytes: Uint8Array.from(atob(base64), (character) =>
          character.charCodeAt(0)
        ),
      }),
    Buffer.from(bytes).toString('base64')
  )

  await setOnline(first, false)
  await openLibrary(first.page, 'Recordings')
  await clickButton(first.page, 'Import')
  await first.page.getByLabel('Play Laugh').waitFor()
  await setOnline(first, true)
  await waitUntilSynced(first)
  await enterForeground(second)

  await openLibrary(second.page, 'Recordings')
  await expect(second.page.getByLabel('Play Laugh')).toBeEnabled()
  expect(await hashStoredFiles(second)).toEqual([
    createHash('sha256').update(bytes).digest('hex'),
  ])
})

test('erases the audio of a recording deleted on the other device', async ({
  openDevices,
}) => {
  const [first, second] = await openDevices({
    recordings: [{ title: 'Laugh' }],
  })
  await openLibrary(second.page, 'Recordings')

  await clickButton(second.page, 'Edit Laugh')
  await clickButton(second.page, 'Delete recording')
  await clickButton(second.page, 'Delete')
  await waitUntilSynced(second)
  await enterForeground(first)

  await expect.poll(() => hashStoredFiles(first)).toEqual([])
})

test('merges both libraries when sync is switched on', async ({
  openDevices,
}) => {
  const [first, second] = await openDevices(
    { phrases: [{ text: 'From the first' }] },
    { phrases: [{ text: 'From the second' }], settings: {} }
  )

  await openTab(second.page, 'Settings')
  await second.page.getByRole('switch', { name: 'Cloud sync' }).click()
  await waitUntilSynced(second)
  await enterForeground(first)

  for (const { page } of [first, second]) {
    await openLibrary(page)
    await expect(page.getByLabel(/^Play From the/)).toHaveCount(2)
  }
})

test('syncs a setting that was changed offline', async ({ openDevices }) => {
  const [first, second] = await openDevices()
  await setOnline(first, false)
  await openTab(first.page, 'Voices')
  await clickButton(first.page, 'Increase Speed')

  await setOnline(first, true)
  await waitUntilSynced(first)
  await enterForeground(second)

  await openTab(second.page, 'Voices')
  await expect(second.page.getByText('1.1×')).toBeVisible()
})

test('shows a notice on a device that lacks the synced voice', async ({
  openDevices,
}) => {
  const [, second] = await openDevices(
    { settings: { syncEnabled: true, voiceId: 'voice.en-US.Ava' } },
    { platform: 'android' }
  )

  await openTab(second.page, 'Voices')

  await expect(
    second.page.getByRole('status').filter({ hasText: 'not on this phone' })
  ).toBeVisible()
})

test('asks the other device after the synced copy is deleted', async ({
  openDevices,
}) => {
  const [first, second] = await openDevices({ phrases: [{ text: 'Hello' }] })
  await waitUntilSynced(second)

  await first.page.getByText('Up to date').click()
  await first.page.getByText('Delete synced copy').click()
  await clickButton(first.page, 'Delete')
  await first.page.getByText(/^Synced copy deleted/).waitFor()
  await enterForeground(second)

  await expect(second.page.getByText(/Upload everything again\?/)).toBeVisible()
})
