import { loadFileSystem } from '@/services/file-storage/loadFileSystem'
import { toAbsolutePath, toFileUri } from '@/services/file-storage/storagePaths'
import { downloadToStorage } from './downloadToStorage'
import {
  type HttpRequest,
  type HttpTransport,
  TransportError,
} from './HttpTransport'
import { sendXhr } from './sendXhr'

/** With a null `apiBaseUrl`, every request rejects as unreachable. */
export function createDeviceHttpTransport(
  apiBaseUrl: string | null
): HttpTransport {
  function getUrl(request: HttpRequest): string {
    if (apiBaseUrl === null) throw new TransportError('unreachable')
    return apiBaseUrl + request.path
  }

  return {
    isConfigured: apiBaseUrl !== null,
    sendRequest: async (request) =>
      sendXhr({ ...request, url: getUrl(request) }),
    uploadFile: async (request, source) => {
      const url = getUrl(request)
      const sourcePath = toAbsolutePath(source)
      // Natively, a missing file looks like a network failure or a timeout.
      if (!(await loadFileSystem().exists(sourcePath))) {
        throw new Error(`Upload failed: source=${source} does not exist`)
      }
      return sendXhr({
        method: 'PUT',
        url,
        headers: {
          ...request.headers,
          'Content-Type': 'application/octet-stream',
        },
        timeoutMs: request.timeoutMs,
        body: { uri: toFileUri(sourcePath) },
      })
    },
    downloadFile: async (request, destination) =>
      downloadToStorage(getUrl(request), request, destination),
  }
}
