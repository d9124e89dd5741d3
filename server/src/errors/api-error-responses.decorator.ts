import { applyDecorators, HttpStatus } from '@nestjs/common'
import { ApiResponse } from '@nestjs/swagger'
import { STATUS_BY_ERROR_CODE } from './api.exception.js'
import { type ErrorCode, errorResponseSchema } from './error.schemas.js'

const RETRY_AFTER_STATUSES = [
  HttpStatus.TOO_MANY_REQUESTS,
  HttpStatus.SERVICE_UNAVAILABLE,
]
const RETRY_AFTER_HEADERS = {
  'Retry-After': {
    description: 'Seconds to wait.',
    schema: { type: 'integer' },
  },
}

/** Documents one OpenAPI response for each HTTP status that `codes` map to. */
export function ApiErrorResponses(
  ...codes: ErrorCode[]
): ClassDecorator & MethodDecorator {
  const statuses = new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))
  const decorators = [...statuses].map((status) =>
    ApiResponse({
      status,
      description: codes
        .filter((code) => STATUS_BY_ERROR_CODE[code] === status)
        .join(', '),
      headers: RETRY_AFTER_STATUSES.includes(status)
        ? RETRY_AFTER_HEADERS
        : undefined,
      standardSchema: errorResponseSchema,
    })
  )
  return applyDecorators(...decorators)
}
