import fc from 'fast-check'
import {
  readSessions,
  readStoredTexts,
  startPremiumRuntime,
} from '@dev/testing/historyActions'

const GREETING = 'Hello'
const RUN_OPTIONS = { seed: 20270108, numRuns: 100 }
const TEST_TIMEOUT_MS = 120_000

function toggleSetting({ settings }, name) {
  settings.updateSettings({ [name]: !settings.store.getState()[name] })
}

function getFirstCallId({ callObserver }) {
  return callObserver.getState().calls[0]?.id
}

const ACTIONS = {
  ringCall: ({ services }) => services.callObserver.ringCall(),
  connectCall: ({ services }) => services.callObserver.connectCall(),
  holdCall: ({ services }) => services.callObserver.holdCall(),
  resumeFirstCall: ({ services }) =>
    services.callObserver.resumeCall(getFirstCallId(services)),
  endFirstCall: ({ services }) =>
    services.callObserver.endCall(getFirstCallId(services)),
  endLastCall: ({ services }) => services.callObserver.endCall(),
  repeatEvent: ({ services }) => services.callObserver.repeatEvent(),
  enterBackground: ({ services }) => services.appLifecycle.enterBackground(),
  enterForeground: ({ services }) => services.appLifecycle.enterForeground(),
  grantPremium: ({ services }) => services.billing.grantPremium(),
  expirePremium: ({ services }) => services.billing.expirePremium(),
  joinCall: ({ calls }) => calls.joinCall(),
  leaveCall: ({ calls }) => calls.leaveCall(),
  stopPlayback: ({ playback }) => playback.stopPlayback(),
  sendLines: ({ playback }, stepIndex) => {
    playback.enqueueLine({ kind: 'typed', text: `First ${stepIndex}` })
    playback.enqueueLine({ kind: 'typed', text: `Second ${stepIndex}` })
  },
  toggleAutoJoin: (runtime) => toggleSetting(runtime, 'autoJoin'),
  toggleKeepHistory: (runtime) => toggleSetting(runtime, 'keepHistory'),
}

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    delayMs: fc.constantFrom(0, 100, 700, 2000),
  }),
  { maxLength: 80, size: 'max' }
)

/** Logs each session event and started line, with the state at that moment. */
function createEventLog({ calls, playback, premium, settings }) {
  const events = []
  const logEvent = (event) =>
    events.push({
      ...event,
      openSessionId: calls.store.getState().session?.id,
      isPremium: premium.store.getState().isPremium,
      keepHistory: settings.store.getState().keepHistory,
    })
  calls.subscribeToSessions(logEvent)
  playback.subscribeToEvents(({ type, line }) => {
    if (line) logEvent({ type, text: line.content.text })
  })
  return events
}

async function runSteps(steps) {
  const runtime = await startPremiumRuntime({
    settings: { autoPlayGreeting: true },
    phrases: [{ text: GREETING, category: 'greeting' }],
    speechSynthesizer: { mode: 'timed' },
  })
  const events = createEventLog(runtime)
  for (const [stepIndex, { action, delayMs }] of steps.entries()) {
    ACTIONS[action](runtime, stepIndex)
    await jest.advanceTimersByTimeAsync(delayMs)
  }
  // History is readable only with Premium.
  runtime.services.billing.grantPremium()
  await jest.advanceTimersByTimeAsync(10_000)
  jest.clearAllTimers()
  return { runtime, events }
}

function checkSequences(assertInvariant) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await assertInvariant(await runSteps(steps))
    }),
    RUN_OPTIONS
  )
}

function isGreetingEvent({ type, text }) {
  return type === 'lineQueued' && text === GREETING
}

jest.setTimeout(TEST_TIMEOUT_MS)
beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('has at most one open session', () =>
  checkSequences(({ events }) => {
    const openIds = new Set()
    for (const { type, session } of events) {
      if (type === 'joined') openIds.add(session.id)
      if (type === 'ended') openIds.delete(session.id)
      expect(openIds.size).toBeLessThanOrEqual(1)
    }
  }))

it('plays at most one automatic Greeting per session, and none outside one', () =>
  checkSequences(({ events }) => {
    const sessionIds = events
      .filter(isGreetingEvent)
      .map(({ openSessionId }) => openSessionId)

    expect(sessionIds).toEqual([...new Set(sessionIds)].filter(Boolean))
  }))

it('does nothing automatic for a free user', () =>
  checkSequences(({ events }) => {
    const automaticEvents = events.filter(
      (event) => event.joinMode === 'auto' || isGreetingEvent(event)
    )

    expect(automaticEvents.filter(({ isPremium }) => !isPremium)).toEqual([])
  }))

it('stores exactly the lines that start in a session with History enabled', () =>
  checkSequences(async ({ runtime, events }) => {
    const expectedEvents = events.filter(
      ({ type, openSessionId, isPremium, keepHistory }) =>
        type === 'lineStarted' && openSessionId && isPremium && keepHistory
    )

    expect(await readStoredTexts(runtime)).toEqual(
      expectedEvents.map(({ text }) => text)
    )
    for (const { id, lines, lineCount } of await readSessions(runtime)) {
      const expectedCount = expectedEvents.filter(
        ({ openSessionId }) => openSessionId === id
      ).length
      expect([lines.length, lineCount]).toEqual([expectedCount, expectedCount])
    }
  }))
