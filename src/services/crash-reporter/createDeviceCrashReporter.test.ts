/**
 * This environment resolves the CommonJS builds of the Sentry packages.
 *
 * @jest-environment node
 */
import * as Sentry from '@sentry/react-native'
import { createDeviceCrashReporter } from './createDeviceCrashReporter'

const TYPED_TEXT = 'Larkspur'
const CONFIG = {
  sentryDsn: 'https://key@sentry.invalid/1',
  appVersion: '1.2.3',
}

const fetchMock = jest.fn()
let globalErrorHandler = jest.fn()

function createHermesError(message) {
  const error = new TypeError(message)
  error.stack = `TypeError: ${message}\n    at enqueueText (address at index.android.bundle:1:2345)`
  return error
}

async function readSentBodies() {
  await jest.advanceTimersByTimeAsync(1000)
  return fetchMock.mock.calls.map(([, request]) => request.body)
}

async function readSentEvent() {
  const [body] = await readSentBodies()
  return JSON.parse(body.split('\n')[2])
}

beforeAll(() => {
  jest.spyOn(console, 'debug').mockImplementation()
  globalThis.fetch = fetchMock
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalErrorHandler,
    setGlobalHandler: (handler) => (globalErrorHandler = handler),
  }
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: jest.fn(),
  }
})

beforeEach(() => {
  jest.useFakeTimers()
  fetchMock.mockReset().mockResolvedValue(new Response())
  Sentry.getIsolationScope().clear()
})
afterEach(() => jest.useRealTimers())

it('sends nothing when the DSN is null', async () => {
  const reporter = createDeviceCrashReporter(
    { ...CONFIG, sentryDsn: null },
    'ios'
  )
  reporter.reportUnhandledError(new Error())
  expect(await readSentBodies()).toEqual([])
})

describe('with a DSN', () => {
  let reporter

  beforeEach(() => {
    reporter = createDeviceCrashReporter(CONFIG, 'android')
  })

  it('sends the type, the frames and the call breadcrumbs', async () => {
    reporter.addCallBreadcrumb('joined')
    reporter.reportUnhandledError(createHermesError('Failed'))

    expect(await readSentEvent()).toMatchObject({
      release: 'sayline@1.2.3',
      breadcrumbs: [{ category: 'call', message: 'joined' }],
      exception: {
        values: [
          {
            type: 'TypeError',
            stacktrace: { frames: [{ function: 'enqueueText' }] },
          },
        ],
      },
    })
  })

  it.each([
    ['an error message', createHermesError(TYPED_TEXT)],
    [
      'message lines that parse as frames',
      createHermesError(
        `Meet me\n at ${TYPED_TEXT} Road\nhttps://${TYPED_TEXT}.invalid/a.js:1:2`
      ),
    ],
    ['a cause', new Error('Failed', { cause: new Error(TYPED_TEXT) })],
    ['a thrown string', TYPED_TEXT],
    ['a thrown object', { text: TYPED_TEXT, [TYPED_TEXT]: 1 }],
  ])('omits typed text in %s', async (_description, error) => {
    reporter.reportUnhandledError(error)
    expect(await readSentBodies()).toEqual([
      expect.not.stringContaining(TYPED_TEXT),
    ])
  })

  it('omits typed text in an uncaught error', async () => {
    await globalErrorHandler(createHermesError(TYPED_TEXT), true)
    expect(await readSentBodies()).toEqual([
      expect.not.stringContaining(TYPED_TEXT),
    ])
  })

  it('omits typed text in an unhandled rejection', async () => {
    const [{ onUnhandled }] =
      HermesInternal.enablePromiseRejectionTracker.mock.lastCall
    onUnhandled(1, createHermesError(TYPED_TEXT))
    expect(await readSentBodies()).toEqual([
      expect.not.stringContaining(TYPED_TEXT),
    ])
  })

  it('omits typed text in a breadcrumb', async () => {
    Sentry.addBreadcrumb({ category: 'touch', message: TYPED_TEXT })
    Sentry.addBreadcrumb({ category: 'call', data: { text: TYPED_TEXT } })
    reporter.reportUnhandledError(new Error())
    expect(await readSentBodies()).toEqual([
      expect.not.stringContaining(TYPED_TEXT),
    ])
  })

  it('omits typed text in a console line', async () => {
    console.debug(TYPED_TEXT)
    reporter.reportUnhandledError(new Error())
    expect(await readSentBodies()).toEqual([
      expect.not.stringContaining(TYPED_TEXT),
    ])
  })

  it('sends no user, device or address', async () => {
    Sentry.setUser({ id: 'user-1' })
    reporter.reportUnhandledError(new Error())

    const event = await readSentEvent()

    expect(event).not.toHaveProperty('user')
    expect(event).not.toHaveProperty('contexts')
    expect(event.sdk.settings.infer_ip).toBe('never')
  })

  it('sends no sessions or messages', async () => {
    Sentry.captureMessage(TYPED_TEXT)
    expect(await readSentBodies()).toEqual([])
  })

  it('drops an event that fails to send', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'))
    reporter.reportUnhandledError(new Error())
    await jest.advanceTimersByTimeAsync(3_600_000)
    expect(fetchMock).toHaveBeenCalledTimes(1)
  })
})
