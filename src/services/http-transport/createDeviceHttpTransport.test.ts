import { DeviceEventEmitter, NativeModules } from 'react-native'
import ReactNativeXhr from 'react-native/Libraries/Network/XMLHttpRequest'
import {
  listDiskPaths,
  resetDisk,
  seedFile,
} from '@dev/native-mocks/nativeFileSystem'
import { StorageFullError } from '@/services/StorageFullError'
import { createDeviceHttpTransport } from './createDeviceHttpTransport'

const { Networking, RNFSManager } = NativeModules
const REQUEST_ID = 1
const REQUEST = {
  path: '/media/1',
  headers: { Authorization: 'Bearer key' },
  timeoutMs: 10_000,
}
const TEXT_REQUEST = { ...REQUEST, method: 'POST', body: '{}' }

const transport = createDeviceHttpTransport('https://api.invalid')

/** Returns an object whose `outcome` is set to the result or the error. */
async function observePromise(promise) {
  const state = { outcome: 'pending' }
  const setOutcome = (outcome) => (state.outcome = outcome)
  promise.then(setOutcome, setOutcome)
  await jest.advanceTimersByTimeAsync(0)
  return state
}

async function emitNetworkEvent(name, ...fields) {
  DeviceEventEmitter.emit(name, [REQUEST_ID, ...fields])
  await jest.advanceTimersByTimeAsync(0)
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  DeviceEventEmitter.removeAllListeners()
  resetDisk()
  globalThis.XMLHttpRequest = ReactNativeXhr
  Networking.sendRequest.mockImplementation((_request, onCreate) =>
    onCreate(REQUEST_ID)
  )
})
afterEach(() => jest.useRealTimers())

it.each(['sendRequest', 'uploadFile', 'downloadFile'])(
  'rejects %s when no API address is configured',
  async (method) => {
    await expect(
      createDeviceHttpTransport(null)[method](TEXT_REQUEST, 'recordings/a.m4a')
    ).rejects.toMatchObject({ failure: 'unreachable' })
  }
)

describe('sendRequest', () => {
  it('resolves an error status with its body and Retry-After', async () => {
    const state = await observePromise(transport.sendRequest(TEXT_REQUEST))
    await emitNetworkEvent('didReceiveNetworkResponse', 429, {
      'retry-after': '30',
    })
    await emitNetworkEvent('didReceiveNetworkData', 'Too many')
    await emitNetworkEvent('didCompleteNetworkResponse', null, false)
    expect(state.outcome).toEqual({
      status: 429,
      body: 'Too many',
      retryAfterHeader: '30',
    })
  })

  it('rejects a response whose connection is lost', async () => {
    const state = await observePromise(transport.sendRequest(TEXT_REQUEST))
    await emitNetworkEvent('didReceiveNetworkResponse', 200, {})
    await emitNetworkEvent('didCompleteNetworkResponse', 'Reset', false)
    expect(state.outcome.failure).toBe('unreachable')
  })

  it('aborts at the timeout', async () => {
    const state = await observePromise(transport.sendRequest(TEXT_REQUEST))
    await jest.advanceTimersByTimeAsync(10_000)
    expect(state.outcome.failure).toBe('timeout')
    expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID)
  })
})

describe('uploadFile', () => {
  beforeEach(() => seedFile('/audio/recordings/a.m4a', [1]))

  it('passes the file to the native layer by URI', async () => {
    await observePromise(transport.uploadFile(REQUEST, 'recordings/a.m4a'))
    expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
      method: 'PUT',
      url: 'https://api.invalid/media/1',
      data: { uri: 'file:///audio/recordings/a.m4a' },
      headers: {
        authorization: 'Bearer key',
        'content-type': 'application/octet-stream',
      },
      timeout: 0,
    })
  })

  it('measures the timeout from the last progress', async () => {
    const state = await observePromise(
      transport.uploadFile(REQUEST, 'recordings/a.m4a')
    )
    await jest.advanceTimersByTimeAsync(9000)
    await emitNetworkEvent('didSendNetworkData', 1, 2)

    await jest.advanceTimersByTimeAsync(9999)
    expect(state.outcome).toBe('pending')
    await jest.advanceTimersByTimeAsync(1)
    expect(state.outcome.failure).toBe('timeout')
  })

  it('rejects a missing file without a request', async () => {
    await expect(
      transport.uploadFile(REQUEST, 'recordings/b.m4a')
    ).rejects.toThrow('does not exist')
    expect(Networking.sendRequest).not.toHaveBeenCalled()
  })
})

describe('downloadFile', () => {
  let job

  async function startDownload() {
    RNFSManager.stopDownload = jest.fn()
    RNFSManager.downloadFile = (options) =>
      new Promise((resolve, reject) => {
        job = { ...options, resolve, reject }
        seedFile(options.toFile, [1])
      })
    return observePromise(transport.downloadFile(REQUEST, 'temporary/a.m4a'))
  }

  async function settleJob(method, value) {
    job[method](value)
    await jest.advanceTimersByTimeAsync(0)
  }

  it('creates the destination when the download completes', async () => {
    await startDownload()
    expect(listDiskPaths()).not.toContain('/no-backup/temporary/a.m4a')
    await settleJob('resolve', { statusCode: 200 })
    expect(listDiskPaths()).toEqual(['/no-backup/temporary/a.m4a'])
  })

  it('resolves an error status and leaves no file', async () => {
    const state = await startDownload()
    DeviceEventEmitter.emit('DownloadBegin', {
      jobId: job.jobId,
      headers: { 'retry-after': '5' },
    })
    await settleJob('resolve', { statusCode: 429 })
    expect(state.outcome).toEqual({
      status: 429,
      body: '',
      retryAfterHeader: '5',
    })
    expect(listDiskPaths()).toEqual([])
  })

  it.each([
    [{ message: 'unexpected end of stream' }, 'unreachable'],
    [{ message: 'Read timed out' }, 'timeout'],
    [{ message: 'Délai dépassé', code: 'ENSURLERRORDOMAIN-1001' }, 'timeout'],
  ])('reports %j as %s and leaves no file', async (error, expectedFailure) => {
    const state = await startDownload()
    await settleJob('reject', error)
    expect(state.outcome.failure).toBe(expectedFailure)
    expect(listDiskPaths()).toEqual([])
  })

  it('reports a full disk', async () => {
    const state = await startDownload()
    await settleJob('reject', new Error('write failed: ENOSPC'))
    expect(state.outcome).toBeInstanceOf(StorageFullError)
  })

  it('stops a job that neither progresses nor settles', async () => {
    const state = await startDownload()
    await jest.advanceTimersByTimeAsync(9000)
    DeviceEventEmitter.emit('DownloadProgress', { jobId: job.jobId })

    await jest.advanceTimersByTimeAsync(9999)
    expect(state.outcome).toBe('pending')
    await jest.advanceTimersByTimeAsync(1)
    expect(state.outcome.failure).toBe('timeout')
    expect(RNFSManager.stopDownload).toHaveBeenCalledWith(job.jobId)
  })

  it('deletes a file that Android creates after the timeout', async () => {
    await startDownload()
    await jest.advanceTimersByTimeAsync(10_000)
    seedFile(job.toFile, [1])
    await settleJob('reject', new Error('Download has been aborted'))
    expect(listDiskPaths()).toEqual([])
  })
})
