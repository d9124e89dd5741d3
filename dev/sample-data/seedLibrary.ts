import { v4 as createUuid } from 'uuid'
import { createAudioBytes } from '@dev/fakes/audio/syntheticAudio'
import type { FakeServices } from '@dev/fakes/FakeServices'
import { createEnqueueStatement } from '@/database/syncOutbox'
import { createLibraryStorage } from '@/features/library/createLibraryStorage'
import { getRecordingPath } from '@/features/library/itemProperties'
import type {
  ItemMetadata,
  Phrase,
  Recording,
} from '@/features/library/LibraryItem'

export type PhraseSeed = Partial<Phrase> & Pick<Phrase, 'text'>
export type RecordingSeed = Partial<Recording> & Pick<Recording, 'title'>

type CommonFields = ItemMetadata & Pick<Phrase, 'id' | 'category' | 'favourite'>

/** A lower `index` is newer, and comes first among the favourites. */
function createCommonFields(index: number, nowMs: number): CommonFields {
  const timestamp = new Date(nowMs - (index + 1) * 1000).toISOString()
  return {
    id: createUuid(),
    category: 'general',
    favourite: false,
    sortIndex: index,
    createdAt: timestamp,
    updatedAt: timestamp,
  }
}

function createPhrase(fields: CommonFields & PhraseSeed): Phrase {
  return { type: 'phrase', label: null, voiceId: null, ...fields }
}

/** Writes a file only for a recording whose `mediaState` is `available`. */
async function createRecording(
  { fileStorage }: FakeServices,
  fields: CommonFields & RecordingSeed
): Promise<Recording> {
  const recording: Recording = {
    type: 'recording',
    audioFormat: 'm4a',
    sha256: '0'.repeat(64),
    durationSec: 4,
    source: 'recorded',
    mediaState: 'available',
    ...fields,
  }
  const { audioFormat, durationSec, mediaState } = recording
  if (mediaState !== 'available') return recording

  const path = getRecordingPath(recording)
  fileStorage.writeFile(
    path,
    createAudioBytes({ format: audioFormat, durationSec })
  )
  return { ...recording, sha256: await fileStorage.computeSha256(path) }
}

export interface SeededLibrary {
  phrases: Phrase[]
  recordings: Recording[]
}

/** Stores the items as unsynced local changes, ignoring the free limits. */
export async function seedLibrary(
  services: FakeServices,
  phraseSeeds: PhraseSeed[] = [],
  recordingSeeds: RecordingSeed[] = []
): Promise<SeededLibrary> {
  const nowMs = Date.now()
  const phrases = phraseSeeds.map((seed, index) =>
    createPhrase({ ...createCommonFields(index, nowMs), ...seed })
  )
  const recordings = await Promise.all(
    recordingSeeds.map((seed, index) =>
      createRecording(services, {
        ...createCommonFields(phrases.length + index, nowMs),
        ...seed,
      })
    )
  )
  const savedItems = [...phrases, ...recordings]
  if (savedItems.length > 0) {
    await createLibraryStorage(services).runWrite(({ commitChange }) =>
      commitChange({
        savedItems,
        statements: savedItems.map(createEnqueueStatement),
      })
    )
  }
  return { phrases, recordings }
}
