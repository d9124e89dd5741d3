import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import {
  drainRequests,
  getFailures,
  getPhraseTexts,
  savePhraseText,
  syncDevices,
} from '@dev/testing/sync/deviceActions'
import { POLL_INTERVAL_MS } from './createScheduler'

const INVALID_PHRASE = { text: 'Invalid', voiceId: 'v'.repeat(300) }

let network

beforeEach(() => {
  jest.useFakeTimers()
  network = createSyncNetwork()
})

it('keeps an edit that is made while its previous version is in flight', async () => {
  const device = await network.startDevice()
  const { id } = await savePhraseText(device, 'First')
  network.interceptRequests('POST /sync', async (forwardRequest) => {
    await savePhraseText(device, 'Second', id)
    return forwardRequest()
  })

  await syncDevices(device, device)

  expect(getPhraseTexts(await network.startDevice())).toEqual(['Second'])
})

it('clears the outbox after a push whose response was lost', async () => {
  network.interceptRequests('POST /sync', async (forwardRequest) => {
    await forwardRequest()
    throw new Error('Connection reset')
  })
  const device = await network.startDevice({ phrases: [{ text: 'A' }] })
  expect(device.sync.store.getState().pendingCount).toBe(1)

  await syncDevices(device)

  expect(device.sync.store.getState().pendingCount).toBe(0)
})

it('marks a rejected phrase and pushes the others', async () => {
  const device = await network.startDevice({
    phrases: [{ text: 'A' }, INVALID_PHRASE, { text: 'B' }],
  })

  expect(getFailures(device)).toEqual(['invalidRecord'])
  expect(getPhraseTexts(await network.startDevice())).toEqual(['A', 'B'])
})

it('does not push a rejected phrase on each poll', async () => {
  const device = await network.startDevice({ phrases: [INVALID_PHRASE] })
  drainRequests(device)

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

  expect(drainRequests(device)).toEqual(['GET /sync'])
})

it('pushes a rejected phrase once it is edited', async () => {
  const device = await network.startDevice({ phrases: [INVALID_PHRASE] })
  const [id] = device.sync.store.getState().rejectedIds

  await savePhraseText(device, 'Valid', id)
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

  expect(getPhraseTexts(await network.startDevice())).toEqual(['Valid'])
})

it('isolates the rejected phrase when the error names no record', async () => {
  network.interceptRequests(
    'POST /sync',
    (forwardRequest, { body }) =>
      body.includes('Large')
        ? new Response(null, { status: 413 })
        : forwardRequest(),
    Infinity
  )

  await network.startDevice({
    phrases: ['A', 'B', 'Large', 'C'].map((text) => ({ text })),
  })

  expect(getPhraseTexts(await network.startDevice())).toEqual(['A', 'B', 'C'])
})

it('pushes a phrase that exceeded the account limit once another is deleted', async () => {
  network = createSyncNetwork({ maxAccountRecords: 1 })
  const device = await network.startDevice({ phrases: [{ text: 'A' }] })
  const [{ id }] = device.library.store.getState().phrases
  await savePhraseText(device, 'B')
  await syncDevices(device)
  expect(getFailures(device)).toEqual(['accountFull'])

  await device.library.deleteItem(id)
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS)

  expect(getPhraseTexts(await network.startDevice())).toEqual(['B'])
})
