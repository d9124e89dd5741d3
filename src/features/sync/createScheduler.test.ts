import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import {
  drainRequests,
  getPhraseTexts,
  savePhraseText,
  syncDevices,
} from '@dev/testing/sync/deviceActions'
import { EDIT_DEBOUNCE_MS, POLL_INTERVAL_MS } from './createScheduler'

let network

beforeEach(() => {
  jest.useFakeTimers()
  network = createSyncNetwork()
})

afterEach(() => jest.restoreAllMocks())

async function startIdleDevice(options) {
  const device = await network.startDevice(options)
  await jest.advanceTimersByTimeAsync(0)
  drainRequests(device)
  return device
}

async function getRequestsAfter(device, delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs)
  return drainRequests(device)
}

describe('triggers', () => {
  it.each([
    ['a free user', { isPremium: false }],
    ['sync off', { settings: { syncEnabled: false } }],
    ['no cloud account', { cloudSync: { failure: 'noAccount' } }],
  ])('sends nothing with %s', async (_name, options) => {
    const device = await network.startDevice(options)

    await savePhraseText(device, 'A')
    await syncDevices(device)

    expect(await getRequestsAfter(device, POLL_INTERVAL_MS)).toEqual([])
  })

  it('polls every 30 s in the foreground', async () => {
    const device = await startIdleDevice()

    expect(await getRequestsAfter(device, 90_000)).toHaveLength(3)
  })

  it('does not poll in the background', async () => {
    const device = await startIdleDevice()
    device.services.appLifecycle.enterBackground()

    expect(await getRequestsAfter(device, 90_000)).toEqual([])
  })

  it('syncs on return to the foreground', async () => {
    const device = await startIdleDevice()
    device.services.appLifecycle.enterForeground()

    expect(await getRequestsAfter(device, 0)).toEqual(['GET /sync'])
  })

  it('pushes after a local change', async () => {
    const device = await startIdleDevice()
    await savePhraseText(device, 'A')

    expect(await getRequestsAfter(device, EDIT_DEBOUNCE_MS)).toContain(
      'POST /sync'
    )
  })

  it('pushes a change at once when the app leaves the foreground', async () => {
    const device = await startIdleDevice()
    await savePhraseText(device, 'A')
    device.services.appLifecycle.enterBackground()

    expect(await getRequestsAfter(device, 0)).toContain('POST /sync')
  })

  it('pushes on reconnection', async () => {
    const device = await startIdleDevice({
      connectivity: { isOnline: false },
      phrases: [{ text: 'A' }],
    })
    device.services.connectivity.setState({ isOnline: true })

    expect(await getRequestsAfter(device, 0)).toContain('POST /sync')
  })

  it('requests cloud access only for enableSync', async () => {
    const device = await startIdleDevice({
      cloudSync: { failure: 'consentRequired' },
    })
    await syncDevices(device)
    expect(await getRequestsAfter(device, POLL_INTERVAL_MS)).toEqual([])

    await device.sync.enableSync()

    expect(drainRequests(device)).toEqual(['GET /sync'])
  })
})

describe('a cycle in progress', () => {
  it.each([
    [
      'sync is switched off',
      ({ settings }) => settings.updateSettings({ syncEnabled: false }),
    ],
    ['Premium is lost', ({ services }) => services.billing.expirePremium()],
  ])('sends no further request once %s', async (_name, disableSync) => {
    const device = await startIdleDevice()
    await savePhraseText(device, 'A')
    network.interceptRequests('GET /sync', (forwardRequest) => {
      disableSync(device)
      return forwardRequest()
    })

    expect(await getRequestsAfter(device, 90_000)).toEqual(['GET /sync'])
    expect(device.sync.store.getState().pauseCause).toBeNull()
  })

  it('does not delay a save', async () => {
    const device = await startIdleDevice()
    device.services.httpTransport.setState({ serverFault: 'timeout' })
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

    await savePhraseText(device, 'A')

    expect(getPhraseTexts(device)).toEqual(['A'])
  })
})

describe('failures', () => {
  it.each([
    ['serverRefused', { httpTransport: { serverFault: 401 } }],
    ['serverRefused', { httpTransport: { serverFault: 403 } }],
    ['serverBusy', { httpTransport: { serverFault: 429 } }],
    ['serverError', { httpTransport: { serverFault: 503 } }],
    ['serverUnreachable', { httpTransport: { serverFault: 'unreachable' } }],
    ['invalidResponse', { fetch: async () => Response.json({ phrases: 1 }) }],
    ['offline', { connectivity: { isOnline: false } }],
    ['noCloudAccount', { cloudSync: { failure: 'noAccount' } }],
    ['cloudUnavailable', { cloudSync: { failure: 'unavailable' } }],
  ])(
    'pauses as %s and keeps the change for %j',
    async (pauseCause, options) => {
      const device = await startIdleDevice({
        ...options,
        phrases: [{ text: 'A' }],
      })

      expect(device.sync.store.getState()).toMatchObject({
        pauseCause,
        pendingCount: 1,
      })
    }
  )

  it('times out a server request after 10 s', async () => {
    const device = await startIdleDevice()
    device.services.httpTransport.setState({ serverFault: 'timeout' })

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS + 9999)
    expect(device.sync.store.getState().pauseCause).toBeNull()
    await jest.advanceTimersByTimeAsync(1)
    expect(device.sync.store.getState().pauseCause).toBe('serverTimeout')
  })

  it('doubles the delay between retries, also during edits', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0)
    const device = await startIdleDevice({
      httpTransport: { serverFault: 500 },
    })

    for (const delayMs of [2000, 4000, 8000]) {
      await savePhraseText(device, 'A')
      expect(await getRequestsAfter(device, delayMs - 1)).toEqual([])
      expect(await getRequestsAfter(device, 1)).toEqual(['GET /sync'])
    }
  })

  it('waits for Retry-After, also on return to the foreground', async () => {
    const headers = { 'Retry-After': '120' }
    network.interceptRequests(
      'GET /sync',
      () => new Response(null, { status: 429, headers })
    )
    const device = await startIdleDevice()
    device.services.appLifecycle.enterForeground()

    expect(await getRequestsAfter(device, 120_000)).toEqual([])
    expect(await getRequestsAfter(device, 4000)).toEqual(['GET /sync'])
  })
})
