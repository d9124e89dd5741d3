import { promisify } from 'node:util'
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common'
import { json, type Request, type Response } from 'express'
import type { Observable } from 'rxjs'
import { ApiException } from '../errors/api.exception.js'
import { assertContentType } from './assert-content-type.js'

/** Fits 500 phrases of maximum length with every character escaped as `\uXXXX`. */
export const MAX_JSON_BYTES = 8 * 1024 ** 2

const parseJsonBody = promisify(json({ limit: MAX_JSON_BYTES }))

/**
 * Parses the JSON body. Unlike middleware, an interceptor runs after the guards,
 * so an unauthorized or throttled request is never buffered.
 */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(
    context: ExecutionContext,
    next: CallHandler
  ): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>()
    assertContentType(request, 'application/json')
    try {
      await parseJsonBody(
        request,
        context.switchToHttp().getResponse<Response>()
      )
    } catch (error) {
      throw toBodyException(error)
    }
    return next.handle()
  }
}

function toBodyException(error: unknown): ApiException {
  const isTooLarge =
    error instanceof Error &&
    'type' in error &&
    error.type === 'entity.too.large'
  return isTooLarge
    ? new ApiException(
        'request_too_large',
        `Body size exceeds MAX_JSON_BYTES (${MAX_JSON_BYTES})`
      )
    : new ApiException('invalid_request', 'The body is not a UTF-8 JSON object')
}
