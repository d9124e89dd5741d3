import type { NestExpressApplication } from '@nestjs/platform-express'
import type { NextFunction, Request, Response } from 'express'
import helmet from 'helmet'
import { Logger } from 'nestjs-pino'
import { pinoHttp } from 'pino-http'
import { type ServerConfig, serverConfig } from './config/server.config.js'
import { createLoggerOptions } from './logging/logger.options.js'

/** Node's default of 5 minutes would cut off a large upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 60 * 60_000
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000
/** Above the poll interval and the usual 60 s idle timeout of a load balancer. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000

export function configureApp(app: NestExpressApplication): void {
  const config = app.get<ServerConfig>(serverConfig.KEY)
  app.useLogger(app.get(Logger))
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT)
  app.set('etag', false)
  app.use(pinoHttp(createLoggerOptions(config)), helmet(), disableCaching)

  const server = app.getHttpServer()
  server.requestTimeout = REQUEST_TIMEOUT_MS
  server.timeout = SOCKET_INACTIVITY_TIMEOUT_MS
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS
}

/** A phone's HTTP cache would otherwise keep text and audio after their deletion. */
function disableCaching(
  _request: Request,
  response: Response,
  next: NextFunction
): void {
  response.setHeader('Cache-Control', 'no-store')
  next()
}
