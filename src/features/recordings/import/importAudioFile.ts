import { v4 as createUuid } from 'uuid'
import type { AudioFormat, Recording } from '@/features/library/LibraryItem'
import { LimitExceededError } from '@/features/premium/limits'
import type { PickedFile } from '@/services/file-picker/FilePicker'
import type { StoragePath } from '@/services/file-storage/FileStorage'
import { StorageFullError } from '@/services/StorageFullError'
import { insertRecording } from '../insertRecording'
import { isDurationAllowed } from '../isDurationAllowed'
import type { RecordingsDependencies } from '../RecordingsDependencies'
import { detectAudioFormat } from './detectAudioFormat'
import { getImportTitle } from './getImportTitle'
import { ImportError, type ImportFailure } from './ImportError'

/** Decimal megabytes, as the file pickers of both platforms show them. */
export const MAX_IMPORT_BYTES = 20_000_000

export type ImportResult =
  | { status: 'imported'; recording: Recording }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: ImportFailure }

function assertSizeAllowed(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportError({ reason: 'tooLarge', sizeBytes })
  }
}

async function copyFile(
  { services: { filePicker, fileStorage } }: RecordingsDependencies,
  file: PickedFile,
  path: StoragePath
): Promise<void> {
  assertSizeAllowed(file.sizeBytes ?? 0)
  try {
    await filePicker.copyPickedFile(file, path)
  } catch (error) {
    if (error instanceof StorageFullError) throw error
    throw new ImportError({ reason: 'copyFailed' })
  }
  // A provider may omit the size or report it wrongly.
  const sizeBytes = await fileStorage.getSizeBytes(path)
  assertSizeAllowed(sizeBytes)
  if (sizeBytes === 0) throw new ImportError({ reason: 'empty' })
}

async function readAudioFormat(
  { services: { fileStorage } }: RecordingsDependencies,
  file: PickedFile,
  path: StoragePath
): Promise<AudioFormat> {
  const audioFormat = await detectAudioFormat(file, (offset, byteCount) =>
    fileStorage.readBytes(path, offset, byteCount)
  )
  if (!audioFormat) throw new ImportError({ reason: 'unsupportedFormat' })
  return audioFormat
}

async function readDurationSec(
  { services: { audioPlayer }, premium }: RecordingsDependencies,
  path: StoragePath
): Promise<number> {
  const durationSec = await audioPlayer.getDurationSec(path).catch(() => NaN)
  if (!Number.isFinite(durationSec)) {
    throw new ImportError({ reason: 'unreadable' })
  }
  if (durationSec <= 0) throw new ImportError({ reason: 'empty' })
  const { isPremium } = premium.store.getState()
  if (!isDurationAllowed(isPremium, durationSec, 'imported')) {
    throw new ImportError({ reason: 'tooLong', durationSec })
  }
  return durationSec
}

async function importPickedFile(
  dependencies: RecordingsDependencies,
  file: PickedFile,
  title: string
): Promise<Recording> {
  const { fileStorage } = dependencies.services
  const id = createUuid()
  let currentPath: StoragePath = `temporary/${id}.import`
  try {
    await copyFile(dependencies, file, currentPath)
    const audioFormat = await readAudioFormat(dependencies, file, currentPath)

    const path: StoragePath = `temporary/${id}.${audioFormat}`
    await fileStorage.moveFile(currentPath, path)
    currentPath = path
    const durationSec = await readDurationSec(dependencies, path)

    return await insertRecording(dependencies, {
      draft: { id, audioFormat, path, durationSec },
      input: { title, category: 'general', favourite: false },
      source: 'imported',
      onFileMoved: (draft) => {
        currentPath = draft.path
      },
    })
  } catch (error) {
    // This is a copy: the user still has the picked file.
    await fileStorage.deleteFile(currentPath).catch(() => undefined)
    throw error
  }
}

function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof ImportError) return error.failure
  if (error instanceof LimitExceededError) return { reason: 'limitExceeded' }
  if (error instanceof StorageFullError) return { reason: 'storageFull' }
  return { reason: 'saveFailed' }
}

/** Opens the file picker. Never rejects; a failure leaves no file and no row. */
export async function importAudioFile(
  dependencies: RecordingsDependencies,
  defaultTitle: string
): Promise<ImportResult> {
  const { filePicker } = dependencies.services
  try {
    const file = await filePicker.pickAudioFile().catch(() => {
      throw new ImportError({ reason: 'pickerFailed' })
    })
    if (!file) return { status: 'cancelled' }
    const title = getImportTitle(file.name) ?? defaultTitle
    const recording = await importPickedFile(dependencies, file, title)
    return { status: 'imported', recording }
  } catch (error) {
    return { status: 'failed', failure: getImportFailure(error) }
  }
}
