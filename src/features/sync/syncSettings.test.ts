import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import {
  drainRequests,
  getRecording,
  syncDevices,
} from '@dev/testing/sync/deviceActions'
import { CloudSyncError } from '@/services/cloud-sync/CloudSync'
import { EDIT_DEBOUNCE_MS } from './createScheduler'

let network

beforeEach(() => {
  jest.useFakeTimers()
  network = createSyncNetwork()
})

function readCloudDocument() {
  return JSON.parse(network.cloudAccount.getState().settingsDocument)
}

it('merges each setting separately', async () => {
  const first = await network.startDevice({ settings: { rate: 1.5 } })
  const second = await network.startDevice({ settings: { pitch: 0.8 } })

  await syncDevices(first)

  expect(first.settings.store.getState()).toMatchObject({
    rate: 1.5,
    pitch: 0.8,
  })
  expect(second.settings.store.getState()).toMatchObject({
    rate: 1.5,
    pitch: 0.8,
  })
})

it('uploads neither defaults nor device settings', async () => {
  await network.startDevice({ settings: { rate: 1.5, keepHistory: false } })

  expect(Object.keys(readCloudDocument().entries)).toEqual(['rate'])
})

it('syncs the deletion of a pronunciation', async () => {
  const first = await network.startDevice({
    pronunciations: [{ word: 'Zoë', spokenText: 'Zo-ee' }],
  })
  const second = await network.startDevice()

  second.settings.deletePronunciation('Zoë')
  await syncDevices(second, first)

  expect(first.settings.store.getState().pronunciations).toEqual([])
})

it('falls back on a device that lacks the voice, and keeps it on the other', async () => {
  const voiceId = 'voice.en-US.Ava'
  const first = await network.startDevice({ settings: { voiceId } })
  const second = await network.startDevice({ platform: 'android' })

  await syncDevices(second, first)

  expect(second.voices.store.getState()).toMatchObject({
    activeVoiceId: null,
    fallbackReason: 'missing',
  })
  expect(first.voices.store.getState().activeVoiceId).toBe(voiceId)
})

it('defers incoming settings until a joined call ends', async () => {
  const device = await network.startDevice()
  device.services.callObserver.connectCall()
  device.calls.joinCall()
  await network.startDevice({ settings: { rate: 2 } })
  await syncDevices(device)
  expect(device.settings.store.getState().rate).toBe(1)

  device.services.callObserver.endCall()
  await jest.advanceTimersByTimeAsync(0)

  expect(device.settings.store.getState().rate).toBe(2)
})

it('runs one cycle for the steps of a slider', async () => {
  const device = await network.startDevice({ settings: { rate: 1 } })
  drainRequests(device)

  for (const rate of [1.1, 1.2, 1.3, 1.4]) {
    device.settings.updateSettings({ rate })
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS / 2)
  }
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS)

  expect(drainRequests(device)).toEqual(['GET /sync'])
  expect(readCloudDocument().entries.rate.value).toBe(1.4)
})

it('keeps what a later version of the app stored', async () => {
  const laterDocument = {
    version: 2,
    entries: {
      theme: {
        value: 'sepia',
        updatedAt: '2027-01-01T00:00:00.000Z',
        origin: 'tablet',
      },
      layout: ['unknown', 'shape'],
    },
  }
  network.cloudAccount.setState({
    settingsDocument: JSON.stringify(laterDocument),
  })

  await network.startDevice({ settings: { rate: 1.5 } })

  expect(readCloudDocument()).toEqual({
    version: 2,
    entries: { ...laterDocument.entries, rate: expect.anything() },
  })
})

it.each(['{"entries":', '[]', ''])(
  'replaces the unreadable document %p',
  async (settingsDocument) => {
    network.cloudAccount.setState({ settingsDocument })

    await network.startDevice({ settings: { rate: 1.5 } })

    expect(readCloudDocument().entries.rate.value).toBe(1.5)
  }
)

it('writes an entry again after a concurrent write replaced it', async () => {
  const device = await network.startDevice({ settings: { rate: 1.5 } })
  network.cloudAccount.setState({ settingsDocument: '{"entries":{}}' })

  await syncDevices(device)

  expect(readCloudDocument().entries.rate.value).toBe(1.5)
})

it('transfers audio although the cloud is full', async () => {
  const device = await network.startDevice()
  await network.startDevice({ recordings: [{ title: 'Laugh' }] })
  device.services.cloudSync.failAllCalls(
    'writeSettingsDocument',
    new CloudSyncError('quotaExceeded')
  )
  device.settings.updateSettings({ rate: 1.5 })

  await syncDevices(device)

  expect(device.sync.store.getState().pauseCause).toBe('cloudFull')
  expect(getRecording(device, 'Laugh').mediaState).toBe('available')
})
