import { getRecordingPath } from '@/features/library/itemProperties'
import type { Phrase, Recording } from '@/features/library/LibraryItem'
import type { ItemFailure } from '@/features/sync/SyncState'
import type { TestRuntime } from '../startTestRuntime'

export function savePhraseText(
  device: TestRuntime,
  text: string,
  phraseId?: string
): Promise<Phrase> {
  return device.phrases.savePhrase(
    { label: '', text, category: 'general', voiceId: null, favourite: false },
    phraseId
  )
}

export function renameRecording(
  device: TestRuntime,
  id: string,
  title: string
): Promise<Recording> {
  return device.recordings.updateRecording(id, {
    title,
    category: 'general',
    favourite: false,
  })
}

/** Runs one cycle on each device, in order. */
export async function syncDevices(...devices: TestRuntime[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow()
}

/** In alphabetical order. */
export function getPhraseTexts({ library }: TestRuntime): string[] {
  return library.store
    .getState()
    .phrases.map(({ text }) => text)
    .sort()
}

export function getRecording(
  { library }: TestRuntime,
  title: string
): Recording {
  const recording = library.store
    .getState()
    .recordings.find((item) => item.title === title)
  if (!recording) throw new Error(`No recording has title=${title}`)
  return recording
}

export function getAudioBytes(device: TestRuntime, title: string): number[] {
  return [
    ...device.services.fileStorage.readFile(
      getRecordingPath(getRecording(device, title))
    ),
  ]
}

export function getFailures({ sync }: TestRuntime): ItemFailure[] {
  return [...sync.store.getState().itemFailures.values()]
}

/** Returns the requests since the previous call, such as `PUT /media`. */
export function drainRequests({ services }: TestRuntime): string[] {
  return services.httpTransport.requests
    .splice(0)
    .map(({ method, path }) => `${method} ${/^\/\w+/.exec(path)?.[0]}`)
}
