import { createNumberedPhrases } from '@dev/sample-data/sampleData'
import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import {
  drainRequests,
  getPhraseTexts,
  savePhraseText,
  syncDevices,
} from '@dev/testing/sync/deviceActions'

let network

beforeEach(() => {
  jest.useFakeTimers()
  network = createSyncNetwork()
})

async function startPairWithPhrase() {
  const first = await network.startDevice({ phrases: [{ text: 'Original' }] })
  const second = await network.startDevice()
  return { first, second, id: first.library.store.getState().phrases[0].id }
}

function setClock(time) {
  jest.setSystemTime(new Date(`2100-01-01T${time}:00Z`))
}

it('merges the libraries that existed before sync was enabled', async () => {
  const first = await network.startDevice({ phrases: [{ text: 'A' }] })
  const second = await network.startDevice({
    phrases: [{ text: 'B' }],
    settings: { syncEnabled: false },
  })

  await second.sync.enableSync()
  await syncDevices(first)

  expect(getPhraseTexts(first)).toEqual(['A', 'B'])
  expect(getPhraseTexts(second)).toEqual(['A', 'B'])
})

it('gives one key to two devices that start together', async () => {
  await Promise.all([network.startDevice(), network.startDevice()])

  expect([...network.server.accounts.keys()]).toEqual([
    expect.stringMatching(/^[0-9a-f]{64}$/),
  ])
})

it('copies every field of a phrase', async () => {
  const first = await network.startDevice({
    phrases: [
      {
        label: 'Zoë',
        text: 'It’s "me" 👋',
        category: 'goodbye',
        voiceId: 'voice.x',
        favourite: true,
      },
    ],
  })
  const second = await network.startDevice()

  expect(second.library.store.getState().phrases).toEqual(
    first.library.store.getState().phrases
  )
})

it('transfers a library of several pages', async () => {
  await network.startDevice({ phrases: createNumberedPhrases(1200) })

  expect(getPhraseTexts(await network.startDevice())).toHaveLength(1200)
})

it('pulls before it pushes', async () => {
  const device = await network.startDevice({ phrases: [{ text: 'A' }] })

  expect(drainRequests(device)).toEqual(['GET /sync', 'POST /sync'])
})

it('sends one request in an idle cycle', async () => {
  const { second } = await startPairWithPhrase()
  drainRequests(second)

  await syncDevices(second)

  expect(drainRequests(second)).toEqual(['GET /sync'])
})

it('leaves the library state untouched when it pulls its own change', async () => {
  const { first } = await startPairWithPhrase()
  const previousState = first.library.store.getState()

  await syncDevices(first)

  expect(first.library.store.getState()).toBe(previousState)
})

it('applies a deletion on the other device', async () => {
  const { first, second, id } = await startPairWithPhrase()

  await second.library.deleteItem(id)
  await syncDevices(second, first)

  expect(getPhraseTexts(first)).toEqual([])
})

it('delivers an offline edit that is older than the other device’s last sync', async () => {
  const { first, second, id } = await startPairWithPhrase()
  first.services.connectivity.setState({ isOnline: false })
  setClock('10:00')
  await savePhraseText(first, 'Edited offline', id)
  setClock('10:05')
  await savePhraseText(second, 'Other')
  await syncDevices(second, second)

  setClock('10:10')
  first.services.connectivity.setState({ isOnline: true })
  await syncDevices(first, second)

  expect(getPhraseTexts(second)).toEqual(['Edited offline', 'Other'])
})

describe('conflicts', () => {
  it.each([
    ['the later edit, pushed first', '10:05', '10:00', 'First'],
    ['the later edit, pushed last', '10:00', '10:05', 'Second'],
    ['the server’s version in a tie', '10:00', '10:00', 'First'],
  ])('keeps %s', async (_name, firstTime, secondTime, expectedText) => {
    const { first, second, id } = await startPairWithPhrase()
    setClock(firstTime)
    await savePhraseText(first, 'First', id)
    setClock(secondTime)
    await savePhraseText(second, 'Second', id)

    await syncDevices(first, second, first)

    expect(getPhraseTexts(first)).toEqual([expectedText])
    expect(getPhraseTexts(second)).toEqual([expectedText])
  })

  it('lets a device with a slow clock edit a record', async () => {
    const { first, second, id } = await startPairWithPhrase()
    jest.setSystemTime(new Date('2001-01-01'))

    await savePhraseText(second, 'Edited', id)
    await syncDevices(second, first)

    expect(getPhraseTexts(first)).toEqual(['Edited'])
  })

  it('applies the version that a push returns as a conflict', async () => {
    const { first, second, id } = await startPairWithPhrase()
    await savePhraseText(first, 'Earlier', id)
    setClock('10:00')
    await savePhraseText(second, 'Later', id)
    network.interceptRequests('POST /sync', async (forwardRequest) => {
      await syncDevices(second)
      return forwardRequest()
    })

    await syncDevices(first)

    expect(getPhraseTexts(first)).toEqual(['Later'])
  })
})

it('pulls a page again when it could not be stored', async () => {
  const { first, second, id } = await startPairWithPhrase()
  await savePhraseText(first, 'Edited', id)
  second.services.disk.setState({ isFull: true })
  await syncDevices(first, second)
  expect(second.sync.store.getState().pauseCause).toBe('storageFull')

  second.services.disk.setState({ isFull: false })
  await syncDevices(second)

  expect(getPhraseTexts(second)).toEqual(['Edited'])
})

it('pulls everything again when the stored cursor is corrupt', async () => {
  const { first, second, id } = await startPairWithPhrase()
  await savePhraseText(first, 'Edited', id)
  await second.library.runWrite(({ database }) =>
    database.executeBatch([
      { sql: "UPDATE sync_account SET cursor = 'corrupt'" },
    ])
  )

  await syncDevices(first, second)

  expect(getPhraseTexts(second)).toEqual(['Edited'])
})

it('sends no request in a build with no server', async () => {
  const device = await network.startDevice({ settings: { syncEnabled: false } })
  jest.replaceProperty(device.services.httpTransport, 'isConfigured', false)

  device.settings.updateSettings({ syncEnabled: true })
  await syncDevices(device)

  expect(drainRequests(device)).toEqual([])
})
