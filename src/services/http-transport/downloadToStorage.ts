import { v4 as createUuid } from 'uuid'
import {
  deleteIfExists,
  moveIntoStorage,
  rethrowWriteError,
} from '@/services/file-storage/fileOperations'
import type { StoragePath } from '@/services/file-storage/FileStorage'
import { isStorageFull } from '@/services/file-storage/isStorageFull'
import { loadFileSystem } from '@/services/file-storage/loadFileSystem'
import { toAbsolutePath } from '@/services/file-storage/storagePaths'
import { StorageFullError } from '@/services/StorageFullError'
import {
  type HttpRequest,
  type HttpResponse,
  TransportError,
} from './HttpTransport'
import { runWithInactivityTimeout } from './runWithInactivityTimeout'

const PROGRESS_INTERVAL_MS = 250
const IOS_TIMEOUT_CODE = 'ENSURLERRORDOMAIN-1001'

/** Writes `destination` only after a complete response with status 200. */
export async function downloadToStorage(
  url: string,
  request: HttpRequest,
  destination: StoragePath
): Promise<HttpResponse> {
  const directory = toAbsolutePath('temporary')
  const partialPath = `${directory}/${createUuid()}.partial`
  await loadFileSystem().mkdir(directory).catch(rethrowWriteError)
  try {
    const response = await downloadToPath(url, request, partialPath)
    if (response.status === 200) {
      await deleteIfExists(toAbsolutePath(destination))
      await moveIntoStorage(partialPath, destination)
    }
    return response
  } finally {
    await deleteIfExists(partialPath)
  }
}

function downloadToPath(
  url: string,
  { headers, timeoutMs }: HttpRequest,
  absolutePath: string
): Promise<HttpResponse> {
  const fileSystem = loadFileSystem()
  // The timeout also ends an iOS download that fails with resume data, which
  // never settles.
  return runWithInactivityTimeout(timeoutMs, (reportProgress) => {
    let retryAfterHeader: string | null = null
    const { jobId, promise } = fileSystem.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: reportProgress,
      // Android reports the headers only of a 2xx response.
      begin: (response) => {
        retryAfterHeader = new Headers(response.headers).get('Retry-After')
        reportProgress()
      },
    })
    const result = promise.then(
      ({ statusCode }) => ({ status: statusCode, body: '', retryAfterHeader }),
      async (nativeError: NativeDownloadError) => {
        const error = await toDownloadError(nativeError)
        // After an abort, Android can still create the file before it fails.
        await deleteIfExists(absolutePath)
        throw error
      }
    )
    return { result, abortTransfer: () => fileSystem.stopDownload(jobId) }
  })
}

interface NativeDownloadError {
  code?: string
  message: string
}

async function toDownloadError(error: NativeDownloadError): Promise<Error> {
  if (await isStorageFull(error)) return new StorageFullError()
  const isTimeout =
    error.code === IOS_TIMEOUT_CODE || /timeout|timed out/i.test(error.message)
  return new TransportError(isTimeout ? 'timeout' : 'unreachable')
}
