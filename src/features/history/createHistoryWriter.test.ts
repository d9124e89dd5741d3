import { createNumberedSessions } from '@dev/sample-data/sampleHistory'
import {
  readSessions,
  readStoredTexts,
  speakText,
  startJoinedCall,
  startPremiumRuntime,
} from '@dev/testing/historyActions'

const DELETIONS = [
  [
    'deleteSession',
    ({ calls, history }) =>
      history.deleteSession(calls.store.getState().session.id),
  ],
  ['deleteAllSessions', ({ history }) => history.deleteAllSessions()],
]

function isTextInFile({ services }, text) {
  return Buffer.from(services.databaseProvider.history.getFileBytes()).includes(
    text
  )
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('deletes only the given session', async () => {
  const runtime = await startPremiumRuntime({
    history: createNumberedSessions(2),
  })
  const [session] = await readSessions(runtime)

  await runtime.history.deleteSession(session.id)

  expect(await readStoredTexts(runtime)).toEqual(['Call 2, line 1'])
})

it('removes deleted text that secure_delete did not overwrite', async () => {
  const runtime = await startPremiumRuntime({
    history: createNumberedSessions(2, 100),
  })
  const [session] = await readSessions(runtime)
  const database =
    await runtime.services.databaseProvider.openDatabase('history')
  await database.executeQuery({ sql: 'PRAGMA secure_delete = OFF' })

  await runtime.history.deleteSession(session.id)

  expect(isTextInFile(runtime, 'Call 1,')).toBe(false)
  expect(isTextInFile(runtime, 'Call 2,')).toBe(true)
})

describe.each(DELETIONS)('%s during a call', (_name, runDeletion) => {
  it('removes the text from the file', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'My password is walnut. '.repeat(500))

    await runDeletion(runtime)

    expect(isTextInFile(runtime, 'walnut')).toBe(false)
  })

  it('removes the text from the file when VACUUM fails', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'My password is walnut.')
    runtime.services.databaseProvider.history.failAllCalls('executeQuery')

    await runDeletion(runtime)

    expect(isTextInFile(runtime, 'walnut')).toBe(false)
  })

  it('includes a line whose write is still queued', async () => {
    const runtime = await startJoinedCall()
    runtime.services.databaseProvider.history.suspendCalls()
    await speakText(runtime, 'Queued')

    const deletion = runDeletion(runtime)
    runtime.services.databaseProvider.history.clearFaults()
    await deletion

    expect(await readStoredTexts(runtime)).toEqual([])
  })

  it('stores nothing more of that call, even after a rejoin', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'One')

    await runDeletion(runtime)
    await speakText(runtime, 'Two')
    runtime.calls.leaveCall()
    await speakText(runtime, 'Three')
    runtime.services.callObserver.endCall()

    expect(await readSessions(runtime)).toEqual([])
    expect(await readStoredTexts(runtime)).toEqual([])
  })

  it('stores the next call', async () => {
    const runtime = await startJoinedCall()
    await runDeletion(runtime)

    runtime.services.callObserver.connectCall()
    await speakText(runtime, 'Next')

    expect(await readStoredTexts(runtime)).toEqual(['Next'])
  })

  it('stores later lines once keepHistory is turned on again', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'One')
    runtime.settings.updateSettings({ keepHistory: false })
    await runDeletion(runtime)

    runtime.settings.updateSettings({ keepHistory: true })
    await speakText(runtime, 'Two')

    expect(await readStoredTexts(runtime)).toEqual(['Two'])
  })

  it('keeps storing the call when it fails', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'One')
    runtime.services.databaseProvider.history.failNextCall('executeBatch')

    await expect(runDeletion(runtime)).rejects.toThrow('Injected failure')
    await speakText(runtime, 'Two')

    expect(await readStoredTexts(runtime)).toEqual(['One', 'Two'])
  })
})
