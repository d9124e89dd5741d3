import type { Request, Response } from 'express'
import type { Options } from 'pino-http'
import type { ServerConfig } from '../config/server.config.js'
import { getErrorCode } from '../errors/get-error-code.js'

/** Logs an allowlist of fields: no header, address, URL or body reaches a log. */
export function createLoggerOptions(
  config: ServerConfig
): Options<Request, Response> {
  return {
    level: config.LOG_LEVEL,
    // Drops the placeholder error of a 5xx response. ApiExceptionFilter logs the real one.
    customErrorObject: (
      _request,
      _response,
      _error,
      { res, responseTime }
    ) => ({ res, responseTime }),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ req, statusCode, locals }: Response) => ({
        route: req.route?.path,
        statusCode,
        errorCode: locals.errorCode,
      }),
      err: serializeError,
    },
  }
}

/** Omits the message and the properties, where a database error quotes its parameters. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error }
  }
  const messageLineCount = error.message.split('\n').length
  return {
    type: error.constructor.name,
    code: getErrorCode(error),
    stack: error.stack?.split('\n').slice(messageLineCount).join('\n'),
  }
}
