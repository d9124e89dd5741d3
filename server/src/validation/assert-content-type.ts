import type { Request } from 'express'
import { ApiException } from '../errors/api.exception.js'

/** Rejects a body that has another type or is compressed. A request with no body passes. */
export function assertContentType(
  request: Request,
  expectedType: string
): void {
  const encoding = request.get('Content-Encoding') ?? 'identity'
  if (request.is(expectedType) === false || encoding !== 'identity') {
    throw new ApiException(
      'unsupported_content_type',
      `Content-Type must be ${expectedType}, with no Content-Encoding`
    )
  }
}
