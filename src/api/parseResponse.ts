import type { ZodType } from 'zod'
import type { HttpResponse } from '@/services/http-transport/HttpTransport'
import { parseJson } from '@/utils/parseJson'
import { ApiError } from './ApiError'

/** Omits the parser's message, which could quote the user's text. */
export class InvalidResponseError extends Error {
  constructor() {
    super('Response body does not match the API schema')
    this.name = 'InvalidResponseError'
  }
}

export function assertStatus(
  response: HttpResponse,
  expectedStatus: number
): void {
  if (response.status !== expectedStatus) throw new ApiError(response)
}

/** True for 200 and false for 404. Throws for any other status. */
export function isResourceFound(response: HttpResponse): boolean {
  if (response.status === 404) return false
  assertStatus(response, 200)
  return true
}

export function parseResponse<Body>(
  response: HttpResponse,
  schema: ZodType<Body>
): Body {
  assertStatus(response, 200)
  const body = parseJson(response.body, schema)
  if (body === null) throw new InvalidResponseError()
  return body
}
