import { ApiError } from '@/api/ApiError'
import { InvalidResponseError } from '@/api/parseResponse'
import type { RejectionCode } from '@/database/syncOutbox'
import {
  CloudSyncError,
  type CloudFailure,
} from '@/services/cloud-sync/CloudSync'
import { TransportError } from '@/services/http-transport/HttpTransport'
import { StorageFullError } from '@/services/StorageFullError'
import { AccountChangedError } from './checkAccount'
import { parseRetryAfterMs } from './retryPolicy'
import type { PauseCause } from './SyncState'

const CLOUD_PAUSE_CAUSES: Record<CloudFailure, PauseCause> = {
  noAccount: 'noCloudAccount',
  consentRequired: 'cloudAccessRequired',
  quotaExceeded: 'cloudFull',
  unavailable: 'cloudUnavailable',
}

const STATUS_PAUSE_CAUSES: Record<number, PauseCause> = {
  401: 'serverRefused',
  403: 'serverRefused',
  429: 'serverBusy',
}

function isNetworkError(error: unknown): boolean {
  return (
    error instanceof TransportError ||
    (error instanceof CloudSyncError && error.failure === 'unavailable')
  )
}

export function getPauseCause(error: unknown, isOnline: boolean): PauseCause {
  if (!isOnline && isNetworkError(error)) return 'offline'
  if (error instanceof AccountChangedError) return error.change
  if (error instanceof CloudSyncError) return CLOUD_PAUSE_CAUSES[error.failure]
  if (error instanceof TransportError) {
    return error.failure === 'timeout' ? 'serverTimeout' : 'serverUnreachable'
  }
  if (error instanceof ApiError) {
    return STATUS_PAUSE_CAUSES[error.status] ?? 'serverError'
  }
  if (error instanceof InvalidResponseError) return 'invalidResponse'
  return error instanceof StorageFullError ? 'storageFull' : 'storageError'
}

export function getRetryAfterMs(error: unknown, nowMs: number): number {
  return error instanceof ApiError
    ? parseRetryAfterMs(error.retryAfterHeader, nowMs)
    : 0
}

/** True when the server refuses the content, so the same request would fail again. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && [400, 413].includes(error.status)
}

export function getRejectionCode({ code }: ApiError): RejectionCode {
  switch (code) {
    case 'record_limit_exceeded':
    case 'storage_limit_exceeded':
      return 'accountFull'
    case 'media_too_large':
      return 'audioTooLarge'
    default:
      return 'invalidRecord'
  }
}
