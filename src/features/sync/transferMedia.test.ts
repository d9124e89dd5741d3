import { createFakeServices } from '@dev/fakes/createFakeServices'
import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import {
  drainRequests,
  getFailures,
  getAudioBytes,
  getRecording,
  renameRecording,
  syncDevices,
} from '@dev/testing/sync/deviceActions'
import { getRecordingPath } from '@/features/library/itemProperties'
import { StorageFullError } from '@/services/StorageFullError'
import { POLL_INTERVAL_MS } from './createScheduler'

const LAUGH = { title: 'Laugh', durationSec: 3 }
const SIGH = { title: 'Sigh', durationSec: 2 }

let network

beforeEach(() => {
  jest.useFakeTimers()
  network = createSyncNetwork()
})

async function startPairWithRecording() {
  const first = await network.startDevice({ recordings: [LAUGH] })
  const second = await network.startDevice()
  const { id } = getRecording(first, 'Laugh')
  return { first, second, id, expectedBytes: getAudioBytes(first, 'Laugh') }
}

function getMediaStates(device) {
  return device.library.store
    .getState()
    .recordings.map(({ mediaState }) => mediaState)
    .sort()
}

describe('uploads', () => {
  it('sends the audio before its record', async () => {
    const device = await network.startDevice({ recordings: [LAUGH] })

    const writes = drainRequests(device).filter((request) =>
      request.startsWith('P')
    )
    expect(writes).toEqual(['PUT /media', 'POST /sync'])
  })

  it('transfers no audio for a change of title or favourite', async () => {
    const { first, second, id } = await startPairWithRecording()
    drainRequests(first)
    drainRequests(second)

    await renameRecording(first, id, 'Chuckle')
    await first.library.setFavourite(id, true)
    await syncDevices(first, second)

    expect(getRecording(second, 'Chuckle')).toMatchObject({
      favourite: true,
      mediaState: 'available',
    })
    const requests = [...drainRequests(first), ...drainRequests(second)]
    expect(
      requests.filter((request) => /(PUT|GET) \/media/.test(request))
    ).toEqual([])
  })

  it('continues with other recordings when one upload fails', async () => {
    network.interceptRequests('PUT /media', () =>
      Promise.reject(new Error('Connection reset'))
    )

    const device = await network.startDevice({ recordings: [LAUGH, SIGH] })

    expect(getFailures(device)).toEqual(['uploadFailed'])
    expect(network.getServerAccount().recordings.size).toBe(1)
  })

  it('pauses without marking the recording when the server goes down', async () => {
    network.interceptRequests('PUT /media', () => {
      network.interceptRequests(
        '',
        () => new Response(null, { status: 500 }),
        Infinity
      )
      return new Response(null, { status: 500 })
    })

    const device = await network.startDevice({ recordings: [LAUGH, SIGH] })

    expect(device.sync.store.getState()).toMatchObject({
      pauseCause: 'serverError',
      pendingCount: 2,
    })
    expect(getFailures(device)).toEqual([])
  })

  it.each([
    ['audioTooLarge', { maxMediaBytes: 1 }],
    ['accountFull', { maxAccountMediaBytes: 1 }],
  ])(
    'marks a recording as %s and withholds its record',
    async (expectedFailure, limits) => {
      network = createSyncNetwork(limits)

      const device = await network.startDevice({ recordings: [LAUGH] })

      expect(getFailures(device)).toEqual([expectedFailure])
      expect(network.getServerAccount().recordings.size).toBe(0)
    }
  )

  it.each([
    ['absent', (files, path) => files.delete(path)],
    ['corrupt', (files, path) => files.set(path, new Uint8Array(8))],
  ])(
    'withholds a recording whose only audio is %s',
    async (_name, damageFile) => {
      const device = await network.startDevice({
        recordings: [LAUGH],
        settings: { syncEnabled: false },
      })
      damageFile(
        device.services.fileStorage.files,
        getRecordingPath(getRecording(device, 'Laugh'))
      )

      await device.sync.enableSync()

      expect(getFailures(device)).toEqual(['audioMissing'])
      expect(network.getServerAccount().recordings.size).toBe(0)
    }
  )
})

describe('downloads', () => {
  it('copies the audio byte for byte', async () => {
    const { second, expectedBytes } = await startPairWithRecording()

    expect(getAudioBytes(second, 'Laugh')).toEqual(expectedBytes)
  })

  it('discards audio with the wrong SHA-256 and continues with the others', async () => {
    await network.startDevice({ recordings: [LAUGH, SIGH] })
    network.interceptRequests('GET /media', () => new Response('corrupt'))

    const device = await network.startDevice()

    expect(getMediaStates(device)).toEqual(['available', 'downloading'])
    expect(device.services.fileStorage.files.size).toBe(1)
  })

  it('repeats a failed download after its backoff', async () => {
    await network.startDevice({ recordings: [LAUGH] })
    network.interceptRequests(
      'GET /media',
      () => new Response(null, { status: 500 })
    )
    const device = await network.startDevice()
    expect(getFailures(device)).toEqual(['downloadFailed'])

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

    expect(getMediaStates(device)).toEqual(['available'])
    expect(getFailures(device)).toEqual([])
  })

  it('marks audio that the server lacks as missing', async () => {
    await network.startDevice({ recordings: [LAUGH] })
    network.getServerAccount().media.clear()

    expect(getMediaStates(await network.startDevice())).toEqual(['missing'])
  })

  it('reports a full phone for the recording that does not fit', async () => {
    const device = await network.startDevice()
    await network.startDevice({ recordings: [LAUGH] })
    device.services.fileStorage.failNextCall('moveFile', new StorageFullError())

    await syncDevices(device)

    expect(getFailures(device)).toEqual(['storageFull'])
  })

  it('downloads the audio that a restored backup lacks', async () => {
    const { first, expectedBytes } = await startPairWithRecording()
    const services = createFakeServices(network.createDeviceOptions())
    services.databaseProvider.library.setFileBytes(
      first.services.databaseProvider.library.getFileBytes()
    )

    const restoredDevice = await network.startDevice({ services })

    expect(getAudioBytes(restoredDevice, 'Laugh')).toEqual(expectedBytes)
  })

  it('leaves no file when the recording is deleted during its download', async () => {
    const device = await network.startDevice()
    await network.startDevice({ recordings: [LAUGH] })
    network.interceptRequests('GET /media', async (forwardRequest) => {
      await device.library.deleteItem(getRecording(device, 'Laugh').id)
      return forwardRequest()
    })

    await syncDevices(device)

    expect(getMediaStates(device)).toEqual([])
    expect(device.services.fileStorage.files.size).toBe(0)
  })
})

describe('deletions', () => {
  async function deleteThenRenameRecording() {
    const pair = await startPairWithRecording()
    await pair.second.library.deleteItem(pair.id)
    jest.setSystemTime(Date.now() + 1000)
    await renameRecording(pair.first, pair.id, 'Chuckle')
    return pair
  }

  it('erases the audio on the server and on the other device', async () => {
    const { first, second, id } = await startPairWithRecording()
    const path = getRecordingPath(getRecording(first, 'Laugh'))

    await second.library.deleteItem(id)
    await syncDevices(second, first)

    expect(first.services.fileStorage.files.has(path)).toBe(false)
    expect(network.getServerAccount().media.size).toBe(0)
  })

  it('restores the audio when a later edit wins', async () => {
    const { first, second, expectedBytes } = await deleteThenRenameRecording()

    await syncDevices(second, first, second)

    expect(getAudioBytes(second, 'Chuckle')).toEqual(expectedBytes)
  })

  it('restores audio that is erased between the check and the push', async () => {
    const { first, second, expectedBytes } = await deleteThenRenameRecording()
    network.interceptRequests('POST /sync', async (forwardRequest) => {
      await syncDevices(second)
      return forwardRequest()
    })

    await syncDevices(first, second)

    expect(getAudioBytes(second, 'Chuckle')).toEqual(expectedBytes)
  })

  it('applies a deletion over a later edit that has no audio', async () => {
    const first = await network.startDevice({ recordings: [LAUGH] })
    const { id } = getRecording(first, 'Laugh')
    network.interceptRequests(
      'GET /media',
      () => new Response(null, { status: 500 })
    )
    const second = await network.startDevice()
    await first.library.deleteItem(id)
    jest.setSystemTime(Date.now() + 1000)
    await renameRecording(second, id, 'Chuckle')

    await syncDevices(first, second, first)

    expect([...getMediaStates(first), ...getMediaStates(second)]).toEqual([])
  })
})
