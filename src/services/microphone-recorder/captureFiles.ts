import { listFileNames } from '@/services/file-storage/fileOperations'
import { loadFileSystem } from '@/services/file-storage/loadFileSystem'

/** The encoder can write only below the document or cache directory. */
export const CAPTURE_SUBDIRECTORY = 'capture'

export function getCaptureDirectory(): string {
  return `${loadFileSystem().DocumentDirectoryPath}/${CAPTURE_SUBDIRECTORY}`
}

export function getEncodedPath(captureId: string): string {
  return `${getCaptureDirectory()}/${captureId}.m4a`
}

export function getJournalPath(captureId: string): string {
  return `${getCaptureDirectory()}/${captureId}.wav`
}

export async function listCaptureIds(): Promise<string[]> {
  const names = await listFileNames(getCaptureDirectory())
  return [...new Set(names.map((name) => name.replace(/\.\w+$/, '')))]
}
