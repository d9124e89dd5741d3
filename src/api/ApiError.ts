import type { HttpResponse } from '@/services/http-transport/HttpTransport'
import { parseJson } from '@/utils/parseJson'
import type { ErrorCode } from './generated'
import { zErrorResponse } from './generated/zod.gen'

/** The server, or a proxy in front of it, answered with an error status. */
export class ApiError extends Error {
  readonly status: number
  /** Null when the body is not an `ErrorResponse`. */
  readonly code: ErrorCode | null
  /** The records that caused the error, when the server names them. */
  readonly recordIds: readonly string[]
  readonly retryAfterHeader: string | null

  constructor({ status, body, retryAfterHeader }: HttpResponse) {
    super(`API request failed with status=${status}`)
    const errorResponse = parseJson(body, zErrorResponse)
    this.name = 'ApiError'
    this.status = status
    this.code = errorResponse?.code ?? null
    this.recordIds = errorResponse?.recordIds ?? []
    this.retryAfterHeader = retryAfterHeader
  }
}
