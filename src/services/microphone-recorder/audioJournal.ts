import { fromByteArray } from 'base64-js'
import { loadFileSystem } from '@/services/file-storage/loadFileSystem'
import { getCaptureDirectory, getJournalPath } from './captureFiles'
import {
  encodeWavHeader,
  encodeWavSamples,
  WAV_BYTES_PER_SEC,
  WAV_HEADER_BYTES,
} from './wavEncoding'

// An m4a file is unreadable until its encoder closes it. The journal is a PCM
// copy of the same audio that survives a killed process or a full disk.

const END_OF_FILE_POSITION = -1

export async function createJournal(captureId: string): Promise<void> {
  const fileSystem = loadFileSystem()
  await fileSystem.mkdir(getCaptureDirectory())
  await writeJournalBytes(captureId, encodeWavHeader(0), 0)
}

/** Native file operations run in call order, so calls may overlap. */
export function appendToJournal(
  captureId: string,
  samples: Float32Array
): Promise<void> {
  const bytes = encodeWavSamples(samples)
  return writeJournalBytes(captureId, bytes, END_OF_FILE_POSITION)
}

/** Makes the journal a complete WAV file, without using more disk space. */
export async function completeJournal(captureId: string): Promise<void> {
  const header = encodeWavHeader(await getDataByteCount(captureId))
  await writeJournalBytes(captureId, header, 0)
}

/** Resolves to 0 when the journal is absent. */
export async function getJournalDurationSec(
  captureId: string
): Promise<number> {
  return (await getDataByteCount(captureId)) / WAV_BYTES_PER_SEC
}

async function getDataByteCount(captureId: string): Promise<number> {
  const fileSystem = loadFileSystem()
  const path = getJournalPath(captureId)
  if (!(await fileSystem.exists(path))) return 0
  const { size } = await fileSystem.stat(path)
  return Math.max(0, size - WAV_HEADER_BYTES)
}

function writeJournalBytes(
  captureId: string,
  bytes: Uint8Array,
  position: number
): Promise<void> {
  const path = getJournalPath(captureId)
  return loadFileSystem().write(path, fromByteArray(bytes), position, 'base64')
}
