import type { SeededServicesOptions } from '@dev/sample-data/createSeededServices'
import type { HistorySession } from '@/features/history/HistorySession'
import { startSeededRuntime, type TestRuntime } from './startTestRuntime'

const MAX_SESSION_COUNT = 1000

/** Starts a premium runtime with Auto-Join on and speech that ends at once. */
export function startPremiumRuntime(
  options: SeededServicesOptions = {}
): Promise<TestRuntime> {
  return startSeededRuntime({
    isPremium: true,
    speechSynthesizer: { mode: 'instant' },
    audioPlayer: { mode: 'instant' },
    ...options,
    settings: { autoJoin: true, ...options.settings },
  })
}

export async function startJoinedCall(
  options?: SeededServicesOptions
): Promise<TestRuntime> {
  const runtime = await startPremiumRuntime(options)
  runtime.services.callObserver.connectCall()
  runtime.calls.joinCall()
  return runtime
}

/** Queues `text`, then advances Jest's fake timers by one second. */
export async function speakText(
  { playback }: TestRuntime,
  text: string
): Promise<void> {
  playback.enqueueLine({ kind: 'typed', text })
  await jest.advanceTimersByTimeAsync(1000)
}

/** Newest first. */
export async function readSessions({
  history,
}: TestRuntime): Promise<HistorySession[]> {
  const summaries = await history.readSessionPage(MAX_SESSION_COUNT)
  const sessions = await Promise.all(
    summaries.map(({ id }) => history.readSession(id))
  )
  return sessions.filter((session) => session !== null)
}

/** Reads the table itself, so it works without Premium and finds orphan rows. */
export async function readStoredTexts({
  history,
  services,
}: TestRuntime): Promise<string[]> {
  // Waits for the queued writes and the migrations.
  await history.hasSessions()
  const database = await services.databaseProvider.openDatabase('history')
  const rows = await database.executeQuery<{ text: string }>({
    sql: 'SELECT text FROM spoken_line ORDER BY sequenceNumber',
  })
  return rows.map(({ text }) => text)
}
