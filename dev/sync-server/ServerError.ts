import type { ErrorCode, ErrorResponse } from '@/api/generated'

export class ServerError extends Error {
  readonly response: ErrorResponse

  constructor(statusCode: number, code: ErrorCode, recordIds?: string[]) {
    super(`Request failed with code=${code}`)
    this.name = 'ServerError'
    this.response = { statusCode, code, message: this.message, recordIds }
  }
}
