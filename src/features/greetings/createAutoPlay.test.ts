import { renderApp } from '@dev/testing/renderApp'
import { startSeededRuntime } from '@dev/testing/startTestRuntime'
import { GREETING_DELAY_MS } from './createAutoPlay'

const AUTO_PLAY_OPTIONS = {
  isPremium: true,
  settings: { autoJoin: true, autoPlayGreeting: true },
  phrases: [{ text: 'Hello', category: 'greeting' }],
  speechSynthesizer: { mode: 'instant' },
}
const MANUAL_JOIN = { settings: { autoPlayGreeting: true } }

function startRuntime(options = {}) {
  return startSeededRuntime({
    ...AUTO_PLAY_OPTIONS,
    ...options,
  })
}

async function connectCall(options = {}) {
  const runtime = await startRuntime(options)
  runtime.services.callObserver.connectCall()
  return runtime
}

async function getTextsAfter({ services }, durationMs = 10_000) {
  await jest.advanceTimersByTimeAsync(durationMs)
  return services.speechSynthesizer.spokenTexts
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('plays 1.5 seconds after the call connects', async () => {
  const runtime = await connectCall()

  expect(await getTextsAfter(runtime, 1499)).toEqual([])
  expect(await getTextsAfter(runtime, 1)).toEqual(['Hello'])
})

it('is pending until it plays', async () => {
  const { greetings } = await connectCall()
  expect(greetings.store.getState().isGreetingPending).toBe(true)

  await jest.advanceTimersByTimeAsync(GREETING_DELAY_MS)

  expect(greetings.store.getState().isGreetingPending).toBe(false)
})

it('plays at once when the call is joined after the delay', async () => {
  const runtime = await connectCall(MANUAL_JOIN)
  expect(await getTextsAfter(runtime)).toEqual([])

  runtime.calls.joinCall()

  expect(await getTextsAfter(runtime, 0)).toEqual(['Hello'])
})

it('restarts the delay for a call that connects just after Join', async () => {
  const runtime = await startRuntime(MANUAL_JOIN)
  runtime.calls.joinCall()
  await jest.advanceTimersByTimeAsync(1000)

  runtime.services.callObserver.connectCall()

  expect(await getTextsAfter(runtime, 1499)).toEqual([])
  expect(await getTextsAfter(runtime, 1)).toEqual(['Hello'])
})

it.each([
  ['Cancel', ({ greetings }) => greetings.cancelPendingGreeting()],
  ['Stop', ({ playback }) => playback.stopPlayback()],
  ['Leave', ({ calls }) => calls.leaveCall()],
  ['the end of the call', ({ services }) => services.callObserver.endCall()],
  ['losing Premium', ({ services }) => services.billing.expirePremium()],
  [
    'turning it off',
    ({ settings }) => settings.updateSettings({ autoPlayGreeting: false }),
  ],
  [
    'clearing the slot',
    ({ greetings }) => greetings.setSlotItem('greeting', null),
  ],
])('is cancelled by %s', async (_name, runAction) => {
  const runtime = await connectCall()

  runAction(runtime)
  await jest.advanceTimersByTimeAsync(0)

  expect(runtime.greetings.store.getState().isGreetingPending).toBe(false)
  expect(await getTextsAfter(runtime)).toEqual([])
})

it('is cancelled by the line that joins the call', async () => {
  const runtime = await connectCall(MANUAL_JOIN)
  await jest.advanceTimersByTimeAsync(5000)

  runtime.playback.enqueueLine({ kind: 'typed', text: 'Yes' })

  expect(await getTextsAfter(runtime)).toEqual(['Yes'])
})

it.each([
  [
    'repeated observer events',
    ({ callObserver }) => callObserver.repeatEvent(),
  ],
  [
    'hold and resume',
    ({ callObserver }) => {
      callObserver.holdCall()
      callObserver.resumeCall()
    },
  ],
  [
    'a declined second call',
    ({ callObserver }) => callObserver.endCall(callObserver.ringCall()),
  ],
  [
    'backgrounding',
    ({ appLifecycle }) => {
      appLifecycle.enterBackground()
      appLifecycle.enterForeground()
    },
  ],
  ['an entitlement refresh', ({ billing }) => billing.grantPremium()],
])('plays once despite %s', async (_name, emitEvents) => {
  const runtime = await connectCall()

  emitEvents(runtime.services)
  await jest.advanceTimersByTimeAsync(5000)
  emitEvents(runtime.services)

  expect(await getTextsAfter(runtime)).toEqual(['Hello'])
})

it('greets a second caller, but not the first again', async () => {
  const runtime = await startRuntime()
  const { callObserver } = runtime.services
  const firstCallId = callObserver.connectCall()
  await jest.advanceTimersByTimeAsync(5000)
  callObserver.connectCall()
  await jest.advanceTimersByTimeAsync(5000)

  callObserver.endCall()
  callObserver.resumeCall(firstCallId)

  expect(await getTextsAfter(runtime)).toEqual(['Hello', 'Hello'])
})

it('does not play when a call is rejoined', async () => {
  const runtime = await connectCall()
  runtime.calls.leaveCall()
  await jest.advanceTimersByTimeAsync(1000)

  runtime.calls.joinCall()

  expect(await getTextsAfter(runtime)).toEqual([])
})

it('does not play for a free user who joins', async () => {
  const runtime = await connectCall({ isPremium: false })

  runtime.calls.joinCall()

  expect(await getTextsAfter(runtime)).toEqual([])
})

it('does not play when it is turned on after joining', async () => {
  const runtime = await connectCall({ settings: { autoJoin: true } })

  runtime.settings.updateSettings({ autoPlayGreeting: true })

  expect(await getTextsAfter(runtime)).toEqual([])
})

it('waits for the library at a launch during a call', async () => {
  const app = await renderApp({
    ...AUTO_PLAY_OPTIONS,
    beforeMount: ({ callObserver, databaseProvider }) => {
      databaseProvider.library.suspendCalls()
      callObserver.connectCall()
    },
  })
  expect(await getTextsAfter(app, 3000)).toEqual([])

  app.services.databaseProvider.library.clearFaults()

  expect(await getTextsAfter(app, 0)).toEqual(['Hello'])
})
