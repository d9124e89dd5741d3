import fc from 'fast-check'
import { createCallTracker } from './createCallTracker'

function createCall(overrides = {}) {
  return {
    callUUID: 'A',
    hasConnected: true,
    hasEnded: false,
    onHold: false,
    outgoing: false,
    ...overrides,
  }
}

const NO_CALL = { callKitCalls: [], hasInjectableCall: false }
const INJECTION_ONLY = { callKitCalls: [], hasInjectableCall: true }
const CALL_KIT_ONLY = { callKitCalls: [createCall()], hasInjectableCall: false }
const BOTH_SIGNALS = createSignals()
const RINGING = createSignals({ hasConnected: false })
const DIALING = createSignals({ hasConnected: false, outgoing: true })

function createSignals(callOverrides) {
  return { callKitCalls: [createCall(callOverrides)], hasInjectableCall: true }
}

/** Returns the calls that a new tracker reports after each of `signals`. */
function trackSignals(...signals) {
  return signals.map(createCallTracker())
}

it('reports no call when there is no signal', () => {
  expect(trackSignals(NO_CALL)).toEqual([[]])
})

it('reports one call when both signals are present', () => {
  const [calls] = trackSignals(BOTH_SIGNALS)

  expect(calls).toEqual([
    { id: expect.any(String), isConnected: true, isOnHold: false },
  ])
})

it('treats injection availability as a connected call when CallKit lists none', () => {
  const [calls] = trackSignals(INJECTION_ONLY)

  expect(calls).toMatchObject([{ isConnected: true }])
})

it('reports dialing as not connected, although injection is available', () => {
  const [calls] = trackSignals(DIALING)

  expect(calls).toMatchObject([{ isConnected: false }])
})

it('reports a held call and an active call separately', () => {
  const [calls] = trackSignals({
    callKitCalls: [createCall({ onHold: true }), createCall({ callUUID: 'B' })],
    hasInjectableCall: true,
  })

  expect(calls).toMatchObject([{ isOnHold: true }, { isOnHold: false }])
})

it.each([
  ['injection becomes available', CALL_KIT_ONLY, BOTH_SIGNALS],
  ['injection becomes unavailable', BOTH_SIGNALS, CALL_KIT_ONLY],
  ['CallKit lists the call late', INJECTION_ONLY, BOTH_SIGNALS],
  ['CallKit never lists the call', INJECTION_ONLY, INJECTION_ONLY],
  ['a ringing call is answered', RINGING, BOTH_SIGNALS],
])('keeps the id when %s', (_description, firstSignals, secondSignals) => {
  const [[{ id }], calls] = trackSignals(firstSignals, secondSignals)

  expect(calls).toMatchObject([{ id }])
})

it.each([
  ['a hang-up', BOTH_SIGNALS],
  ['an unanswered outgoing call', DIALING],
  ['a declined call', RINGING],
])(
  'reports no call while injection stays available after %s',
  (_description, signals) => {
    const [, ...reports] = trackSignals(signals, INJECTION_ONLY, INJECTION_ONLY)

    expect(reports).toEqual([[], []])
  }
)

it('omits a call that CallKit lists as ended', () => {
  expect(trackSignals(createSignals({ hasEnded: true }))).toEqual([[]])
})

it('detects an unlisted call that follows a CallKit call', () => {
  const reports = trackSignals(BOTH_SIGNALS, NO_CALL, INJECTION_ONLY)

  expect(reports.at(-1)).toHaveLength(1)
})

it('keeps an unlisted call while another call rings and is declined', () => {
  const [[unlistedCall], ...reports] = trackSignals(
    INJECTION_ONLY,
    RINGING,
    INJECTION_ONLY
  )

  expect(reports).toMatchObject([
    [unlistedCall, { isConnected: false }],
    [unlistedCall],
  ])
})

it('replaces an unlisted call with a call that is answered', () => {
  const [, [, ringingCall], calls] = trackSignals(
    INJECTION_ONLY,
    RINGING,
    BOTH_SIGNALS
  )

  expect(calls).toMatchObject([{ id: ringingCall.id, isConnected: true }])
})

it('never reuses an id', () => {
  const callArbitrary = fc.record({
    callUUID: fc.constantFrom('A', 'B'),
    hasConnected: fc.boolean(),
    hasEnded: fc.boolean(),
    onHold: fc.boolean(),
    outgoing: fc.boolean(),
  })
  const signalsArbitrary = fc.record({
    callKitCalls: fc.uniqueArray(callArbitrary, {
      maxLength: 2,
      selector: (call) => call.callUUID,
    }),
    hasInjectableCall: fc.boolean(),
  })

  fc.assert(
    fc.property(fc.array(signalsArbitrary), (signals) => {
      const idLists = trackSignals(...signals).map((calls) =>
        calls.map(({ id }) => id)
      )
      const startedIds = idLists.flatMap((ids, index) =>
        ids.filter((id) => !idLists[index - 1]?.includes(id))
      )

      expect(new Set(startedIds).size).toBe(startedIds.length)
    }),
    { numRuns: 500, seed: 1 }
  )
})
