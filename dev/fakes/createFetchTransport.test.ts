import { createFakeServices } from './createFakeServices'

const REQUEST = {
  method: 'GET',
  path: '/sync',
  headers: {},
  timeoutMs: 1,
} as const

it('is unreachable while the device is offline', async () => {
  const { httpTransport } = createFakeServices({
    fetch: async () => new Response(),
    connectivity: { isOnline: false },
  })

  await expect(httpTransport.sendRequest(REQUEST)).rejects.toMatchObject({
    failure: 'unreachable',
  })
})

it('times out when the server does not respond', async () => {
  const { httpTransport } = createFakeServices({
    httpTransport: { serverFault: 'timeout' },
  })

  await expect(httpTransport.sendRequest(REQUEST)).rejects.toMatchObject({
    failure: 'timeout',
  })
})

it.each([
  { status: 200, expectedFileCount: 1 },
  { status: 404, expectedFileCount: 0 },
])(
  'leaves $expectedFileCount files after a download with status $status',
  async ({ status, expectedFileCount }) => {
    const { httpTransport, fileStorage } = createFakeServices({
      fetch: async () => new Response('audio', { status }),
    })

    await httpTransport.downloadFile(REQUEST, 'temporary/download.m4a')

    expect(fileStorage.files.size).toBe(expectedFileCount)
  }
)
