import { createSeededServices } from '@dev/sample-data/createSeededServices'
import {
  readSessions,
  readStoredTexts,
  speakText,
  startJoinedCall,
  startPremiumRuntime,
} from '@dev/testing/historyActions'
import { INACTIVITY_TIMEOUT_MS } from '@/features/calls/startInactivityTimeout'
import { getItemContent } from '@/features/playback/getItemContent'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('stores a session from Join to the end of the call', async () => {
  const runtime = await startJoinedCall()
  const startedAt = new Date().toISOString()
  await speakText(runtime, 'One')
  await speakText(runtime, 'Two')

  runtime.services.callObserver.endCall()

  expect(await readSessions(runtime)).toMatchObject([
    {
      startedAt,
      endedAt: new Date().toISOString(),
      lineCount: 2,
      lines: [{ text: 'One' }, { text: 'Two' }],
    },
  ])
})

it('does not count the time in the background before a hang-up is noticed', async () => {
  const runtime = await startJoinedCall()
  const { appLifecycle, callObserver } = runtime.services
  await speakText(runtime, 'Goodbye')
  const endedAt = new Date().toISOString()

  appLifecycle.enterBackground()
  jest.setSystemTime(Date.now() + 3_600_000)
  appLifecycle.enterForeground()
  callObserver.endCall()

  expect(await readSessions(runtime)).toMatchObject([{ endedAt }])
})

it('counts the time in the background of a call that continues', async () => {
  const runtime = await startJoinedCall()
  const { appLifecycle, callObserver } = runtime.services

  appLifecycle.enterBackground()
  await jest.advanceTimersByTimeAsync(60_000)
  appLifecycle.enterForeground()
  await jest.advanceTimersByTimeAsync(1000)
  callObserver.endCall()

  expect(await readSessions(runtime)).toMatchObject([
    { endedAt: new Date().toISOString() },
  ])
})

it('does not count the inactivity timeout', async () => {
  const runtime = await startPremiumRuntime()
  runtime.calls.joinCall()
  await jest.advanceTimersByTimeAsync(5000)
  const endedAt = new Date().toISOString()

  await speakText(runtime, 'Goodbye')
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS)

  expect(await readSessions(runtime)).toMatchObject([{ endedAt }])
})

it('keeps the spoken order when the clock is set back', async () => {
  const runtime = await startJoinedCall()
  await speakText(runtime, 'One')

  jest.setSystemTime(Date.now() - 60_000)
  await speakText(runtime, 'Two')

  expect(await readSessions(runtime)).toMatchObject([
    { lines: [{ text: 'One' }, { text: 'Two' }] },
  ])
})

it('does not store lines spoken before or after a session', async () => {
  const runtime = await startPremiumRuntime()
  const { callObserver } = runtime.services

  await speakText(runtime, 'Before')
  callObserver.endCall(callObserver.connectCall())
  await speakText(runtime, 'After')

  expect(await readStoredTexts(runtime)).toEqual([])
})

it('does not store a line that was stopped before it started', async () => {
  const runtime = await startJoinedCall({
    speechSynthesizer: { mode: 'manual' },
  })
  await speakText(runtime, 'Started')
  runtime.services.speechSynthesizer.emitStart()
  await speakText(runtime, 'Queued')

  runtime.playback.stopPlayback()

  expect(await readStoredTexts(runtime)).toEqual(['Started'])
})

it.each([
  ['for a free user', { isPremium: false }],
  ['with keepHistory off', { settings: { keepHistory: false } }],
])('stores no session %s', async (_name, options) => {
  const runtime = await startJoinedCall(options)

  await speakText(runtime, 'Private')
  runtime.services.callObserver.endCall()

  expect(await runtime.history.hasSessions()).toBe(false)
})

it('follows keepHistory during a call', async () => {
  const runtime = await startJoinedCall({ settings: { keepHistory: false } })

  await speakText(runtime, 'Before')
  runtime.settings.updateSettings({ keepHistory: true })
  await speakText(runtime, 'During')
  runtime.settings.updateSettings({ keepHistory: false })
  await speakText(runtime, 'After')

  expect(await readStoredTexts(runtime)).toEqual(['During'])
})

it('follows the entitlement during a call', async () => {
  const runtime = await startJoinedCall({ isPremium: false })

  await speakText(runtime, 'Before')
  runtime.services.billing.grantPremium()
  await jest.advanceTimersByTimeAsync(0)
  await speakText(runtime, 'During')
  runtime.services.billing.expirePremium()
  await jest.advanceTimersByTimeAsync(0)
  await speakText(runtime, 'After')

  expect(await readStoredTexts(runtime)).toEqual(['During'])
})

it('continues the same session when a call is rejoined', async () => {
  const runtime = await startJoinedCall()
  await speakText(runtime, 'One')
  runtime.calls.leaveCall()

  await speakText(runtime, 'Two')

  expect(await readSessions(runtime)).toMatchObject([{ lineCount: 2 }])
})

it('ends the session of a killed process at its last line', async () => {
  const killedRuntime = await startJoinedCall()
  await speakText(killedRuntime, 'One')
  await speakText(killedRuntime, 'Two')
  const { services } = await createSeededServices()
  services.databaseProvider.history.setFileBytes(
    killedRuntime.services.databaseProvider.history.getFileBytes()
  )

  const [session] = await readSessions(await startPremiumRuntime({ services }))

  expect(session.endedAt).toBe(session.lines[1].spokenAt)
})

it('stores the voice that spoke each line', async () => {
  const runtime = await startJoinedCall()

  await speakText(runtime, 'One')
  runtime.settings.updateSettings({ voiceId: 'voice.en-US.Ava' })
  await speakText(runtime, 'Two')

  expect(await readSessions(runtime)).toMatchObject([
    { lines: [{ voiceId: null }, { voiceId: 'voice.en-US.Ava' }] },
  ])
})

it('keeps the words of a phrase that is deleted later', async () => {
  const runtime = await startJoinedCall({ phrases: [{ text: 'Hello' }] })
  const [phrase] = runtime.library.store.getState().phrases
  runtime.playback.enqueueLine(getItemContent(phrase))
  await jest.advanceTimersByTimeAsync(1000)

  await runtime.library.deleteItem(phrase.id)

  expect(await readStoredTexts(runtime)).toEqual(['Hello'])
})

it('prefers the first typed line to the Greeting as the excerpt', async () => {
  const runtime = await startJoinedCall()

  runtime.playback.enqueueLine({ kind: 'phrase', text: 'Hello' })
  await speakText(runtime, 'One')
  await speakText(runtime, 'Two')

  expect(await readSessions(runtime)).toMatchObject([{ excerpt: 'One' }])
})

it('stores quotes, SQL and emoji as text', async () => {
  const text = `It's "fine"'); DROP TABLE spoken_line; -- 👍🏽`
  const runtime = await startJoinedCall()

  await speakText(runtime, text)

  expect(await readStoredTexts(runtime)).toEqual([text])
})

it('does not delay speech while the database is suspended', async () => {
  const runtime = await startJoinedCall()
  const { databaseProvider, speechSynthesizer } = runtime.services
  databaseProvider.history.suspendCalls()

  await speakText(runtime, 'One')
  await speakText(runtime, 'Two')

  expect(speechSynthesizer.spokenTexts).toEqual(['One', 'Two'])
  databaseProvider.history.clearFaults()
  expect(await readStoredTexts(runtime)).toEqual(['One', 'Two'])
})

it('reports a full disk and keeps speaking', async () => {
  const runtime = await startJoinedCall({ disk: { isFull: true } })

  await speakText(runtime, 'One')

  expect(runtime.services.speechSynthesizer.spokenTexts).toEqual(['One'])
  expect(runtime.history.store.getState().writeFailure).toBe('storageFull')
})

it('stores the rest of a call once the disk has space', async () => {
  const runtime = await startJoinedCall({ disk: { isFull: true } })
  await speakText(runtime, 'One')

  runtime.services.disk.setState({ isFull: false })
  await speakText(runtime, 'Two')

  expect(await readSessions(runtime)).toMatchObject([
    { lineCount: 1, lines: [{ text: 'Two' }] },
  ])
})
