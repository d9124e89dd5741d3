import { HttpException, HttpStatus } from '@nestjs/common'
import type { ErrorCode, ErrorResponse } from './error.schemas.js'

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, HttpStatus> = {
  invalid_request: HttpStatus.BAD_REQUEST,
  invalid_record: HttpStatus.BAD_REQUEST,
  unauthorized: HttpStatus.UNAUTHORIZED,
  route_not_found: HttpStatus.NOT_FOUND,
  media_not_found: HttpStatus.NOT_FOUND,
  account_deleted: HttpStatus.CONFLICT,
  request_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  media_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  record_limit_exceeded: HttpStatus.PAYLOAD_TOO_LARGE,
  storage_limit_exceeded: HttpStatus.PAYLOAD_TOO_LARGE,
  unsupported_content_type: HttpStatus.UNSUPPORTED_MEDIA_TYPE,
  rate_limit_exceeded: HttpStatus.TOO_MANY_REQUESTS,
  internal_error: HttpStatus.INTERNAL_SERVER_ERROR,
  database_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
}

interface ErrorDetails {
  recordIds?: string[]
  retryAfterSeconds?: number
}

/** An error whose response is an ErrorResponse. `message` must not contain user content. */
export class ApiException extends HttpException {
  readonly code: ErrorCode
  readonly retryAfterSeconds?: number

  constructor(
    code: ErrorCode,
    message: string,
    { recordIds, retryAfterSeconds }: ErrorDetails = {}
  ) {
    const statusCode = STATUS_BY_ERROR_CODE[code]
    const body: ErrorResponse = { statusCode, code, message, recordIds }
    super(body, statusCode)
    this.code = code
    this.retryAfterSeconds = retryAfterSeconds
  }
}
