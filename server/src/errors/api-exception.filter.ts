import {
  type ArgumentsHost,
  BadRequestException,
  Catch,
  type ExceptionFilter,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common'
import type { Request, Response } from 'express'
import { isConnectionError } from '../database/database-errors.js'
import { ApiException } from './api.exception.js'
import { getErrorCode } from './get-error-code.js'

const DATABASE_RETRY_AFTER_SECONDS = 5

/** Answers every error with an ErrorResponse, and logs the faults of the server. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>()
    const response = host.switchToHttp().getResponse<Response>()
    if (isClientDisconnect(error, request)) {
      return
    }

    const exception = toApiException(error)
    if (exception.getStatus() >= 500) {
      request.log.error({ err: error }, 'Request failed')
    }
    if (response.headersSent || response.destroyed) {
      return
    }

    // Many clients read the response only after they have sent the whole body.
    request.resume()
    if (exception.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', exception.retryAfterSeconds)
    }
    response.locals.errorCode = exception.code
    response.status(exception.getStatus()).json(exception.getResponse())
  }
}

function isClientDisconnect(error: unknown, request: Request): boolean {
  return (
    error === request.errored ||
    getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE'
  )
}

/** Replaces the messages of the framework and the driver, which can quote the request. */
function toApiException(error: unknown): ApiException {
  if (error instanceof ApiException) {
    return error
  }
  if (error instanceof NotFoundException) {
    return new ApiException(
      'route_not_found',
      'No route matches the method and path'
    )
  }
  if (error instanceof BadRequestException) {
    return new ApiException('invalid_request', 'The URL is malformed')
  }
  if (
    error instanceof ServiceUnavailableException ||
    isConnectionError(error)
  ) {
    return new ApiException(
      'database_unavailable',
      'The database is unavailable',
      {
        retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
      }
    )
  }
  return new ApiException('internal_error', 'Internal server error')
}
