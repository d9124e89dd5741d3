import { screen } from '@testing-library/react-native'
import { advanceTime, fillField, pressButton } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'
import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import { getPhraseTexts } from '@dev/testing/sync/deviceActions'

/** The 30 s poll, after the delay of the other device's push. */
const SYNC_CYCLE_MS = 35_000

async function startDevices(options) {
  const network = createSyncNetwork()
  const app = await renderLibrary(network.createDeviceOptions(options))
  return { ...app, otherDevice: await network.startDevice() }
}

async function savePhrase(buttonName, text) {
  await pressButton(buttonName)
  await fillField('What to say', text)
  await pressButton('Save')
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('sends a new phrase to the other device within one cycle', async () => {
  const { otherDevice } = await startDevices()

  await savePhrase('New phrase', 'See you soon')
  await advanceTime(SYNC_CYCLE_MS)

  expect(getPhraseTexts(otherDevice)).toEqual(['See you soon'])
})

it('removes a phrase deleted on the other device within one cycle', async () => {
  const { otherDevice, phrases } = await startDevices({
    phrases: [{ text: 'See you soon' }],
  })

  await otherDevice.library.deleteItem(phrases[0].id)
  await advanceTime(SYNC_CYCLE_MS)

  expect(screen.getByText('No phrases yet – add your first')).toBeOnTheScreen()
})

it('adds, edits and plays a phrase offline, then syncs it on reconnection', async () => {
  const { services, otherDevice } = await startDevices({
    connectivity: { isOnline: false },
  })
  await savePhrase('New phrase', 'See you soon')
  await savePhrase('Edit See you soon', 'See you later')
  await pressButton('Play See you later')
  expect(services.speechSynthesizer.spokenTexts).toEqual(['See you later'])

  services.connectivity.setState({ isOnline: true })
  await advanceTime(SYNC_CYCLE_MS)

  expect(getPhraseTexts(otherDevice)).toEqual(['See you later'])
})
