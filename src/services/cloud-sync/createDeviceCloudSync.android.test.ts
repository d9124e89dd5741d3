import { Platform } from 'react-native'
import NativeCloudStorage from '@modules/specs/NativeCloudStorage'
import { CloudSyncError } from './CloudSync'
import { createDeviceCloudSync } from './createDeviceCloudSync'

jest.mock('@modules/specs/NativeCloudStorage', () => ({
  getAccessToken: jest.fn(),
  clearAccessToken: jest.fn(),
}))

const UNAVAILABLE_ERROR = new CloudSyncError('unavailable')

let cloudSync
let files

function addFile(overrides) {
  const createdTime = new Date(files.length * 1000).toISOString()
  // Newest first, so that the order of the list is not the order of creation.
  files.unshift({
    id: `file${files.length}`,
    name: 'sync-key',
    createdTime,
    ...overrides,
  })
}

function listFiles(query) {
  const [, name] = /^name='(.+)'$/.exec(query.get('q'))
  const filesInSpace = query.get('spaces') === 'appDataFolder' ? files : []
  return Response.json({
    files: filesInSpace.filter((file) => file.name === name),
  })
}

function createFile({ headers, body }) {
  const [, boundary] = headers['Content-Type'].split(
    'multipart/related; boundary='
  )
  const [metadata, content] = `\r\n${body}`
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map((part) => /\r\n\r\n(.*)/s.exec(part)[1])
  const { name, parents } = JSON.parse(metadata)
  if (parents?.[0] !== 'appDataFolder')
    return createErrorResponse(403, 'insufficientScopes')
  addFile({ name, content })
  return Response.json({})
}

function createErrorResponse(status, reason) {
  return Response.json({ error: { errors: [{ reason }] } }, { status })
}

/** A stand-in for the four Drive v3 routes, which allows duplicate names. */
async function handleDriveRequest(url, request) {
  const { pathname, searchParams } = new URL(url)
  const file = files.find(({ id }) => pathname.endsWith(`/${id}`))
  switch (`${request.method} ${pathname}`) {
    case 'GET /drive/v3/files':
      return listFiles(searchParams)
    case 'POST /upload/drive/v3/files':
      return createFile(request)
    case `GET /drive/v3/files/${file?.id}`:
      return new Response(
        searchParams.get('alt') === 'media' ? file.content : '{}'
      )
    case `PATCH /upload/drive/v3/files/${file?.id}`:
      file.content = request.body
      return Response.json({})
    default:
      return createErrorResponse(404, 'notFound')
  }
}

beforeEach(() => {
  jest.resetAllMocks()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  jest.replaceProperty(Platform, 'OS', 'android')
  globalThis.fetch = jest.fn(handleDriveRequest)
  NativeCloudStorage.getAccessToken.mockResolvedValue('valid')
  NativeCloudStorage.clearAccessToken.mockResolvedValue()
  files = []
  cloudSync = createDeviceCloudSync()
})

describe('sync key', () => {
  it('returns the stored key without creating another file', async () => {
    await cloudSync.getOrCreateSyncKey('first')

    expect(await cloudSync.getOrCreateSyncKey('second')).toBe('first')
    expect(files).toHaveLength(1)
  })

  it('gives one key to two devices that create one concurrently', async () => {
    const keys = await Promise.all([
      cloudSync.getOrCreateSyncKey('first'),
      createDeviceCloudSync().getOrCreateSyncKey('second'),
    ])

    expect(files).toHaveLength(2)
    expect(keys).toEqual(['first', 'first'])
  })

  it('uses the lowest id of files created in the same millisecond', async () => {
    const createdTime = '2027-01-01T00:00:00.000Z'
    for (const id of ['a', 'B', 'c']) addFile({ id, content: id, createdTime })

    expect(await cloudSync.getOrCreateSyncKey('candidate')).toBe('B')
  })

  it('does not return a candidate that Drive does not list yet', async () => {
    fetch.mockImplementation(async () => Response.json({ files: [] }))

    await expect(cloudSync.getOrCreateSyncKey('first')).rejects.toEqual(
      UNAVAILABLE_ERROR
    )
  })

  it.each([
    [
      'a network error',
      () => Promise.reject(new TypeError('Network request failed')),
    ],
    ['a server error', async () => new Response('', { status: 503 })],
    ['a body that is not a file list', async () => Response.json({})],
  ])('creates no key after %s', async (_description, handleRequest) => {
    fetch.mockImplementationOnce(handleRequest)

    await expect(cloudSync.getOrCreateSyncKey('first')).rejects.toEqual(
      UNAVAILABLE_ERROR
    )
    expect(files).toEqual([])
  })
})

describe('settings document', () => {
  it('is null before the first write', async () => {
    expect(await cloudSync.readSettingsDocument()).toBeNull()
  })

  it('preserves accents, emoji and line breaks', async () => {
    const expectedDocument = '{"word":"Zoë 👋"}\r\n\r\n--'

    await cloudSync.writeSettingsDocument(expectedDocument)

    expect(await cloudSync.readSettingsDocument()).toBe(expectedDocument)
  })

  it('is replaced in the same file', async () => {
    await cloudSync.writeSettingsDocument('first')
    await cloudSync.writeSettingsDocument('second')

    expect(files).toMatchObject([{ name: 'settings', content: 'second' }])
  })

  it('has the content of the last of two concurrent first writes', async () => {
    await Promise.all([
      cloudSync.writeSettingsDocument('first'),
      createDeviceCloudSync().writeSettingsDocument('second'),
    ])

    expect(await cloudSync.readSettingsDocument()).toBe('second')
  })
})

describe('authorization', () => {
  it('may prompt only in requestAccess', async () => {
    await cloudSync.requestAccess()
    await cloudSync.readSettingsDocument()

    expect(NativeCloudStorage.getAccessToken.mock.calls).toEqual([
      [true],
      [false],
    ])
  })

  it('has no timeout while the prompt is open', async () => {
    NativeCloudStorage.getAccessToken.mockReturnValue(new Promise(() => {}))
    const onError = jest.fn()

    cloudSync.requestAccess().catch(onError)
    await jest.advanceTimersByTimeAsync(600_000)

    expect(onError).not.toHaveBeenCalled()
  })

  it.each(['noAccount', 'consentRequired'])('reports %s', async (code) => {
    NativeCloudStorage.getAccessToken.mockRejectedValue(
      Object.assign(new Error(), { code })
    )

    await expect(cloudSync.readSettingsDocument()).rejects.toEqual(
      new CloudSyncError(code)
    )
  })

  it('replaces an expired token and repeats the request', async () => {
    NativeCloudStorage.getAccessToken.mockResolvedValueOnce('expired')
    fetch.mockResolvedValueOnce(createErrorResponse(401, 'authError'))

    await cloudSync.readSettingsDocument()

    expect(NativeCloudStorage.clearAccessToken).toHaveBeenCalledWith('expired')
    expect(fetch.mock.lastCall[1].headers.Authorization).toBe('Bearer valid')
  })
})

it.each([
  [401, 'authError', 'consentRequired'],
  [403, 'insufficientPermissions', 'consentRequired'],
  [403, 'storageQuotaExceeded', 'quotaExceeded'],
  [403, 'userRateLimitExceeded', 'unavailable'],
])(
  'converts status %i with reason %s to %s',
  async (status, reason, failure) => {
    fetch.mockImplementation(async () => createErrorResponse(status, reason))

    await expect(cloudSync.writeSettingsDocument('{}')).rejects.toEqual(
      new CloudSyncError(failure)
    )
  }
)

it('aborts a request after 10 s', async () => {
  fetch.mockReturnValue(new Promise(() => {}))
  const onError = jest.fn()
  cloudSync.readSettingsDocument().catch(onError)

  await jest.advanceTimersByTimeAsync(9_999)
  expect(onError).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(onError).toHaveBeenCalledWith(UNAVAILABLE_ERROR)
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true)
})
