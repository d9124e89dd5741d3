import { createHash } from 'node:crypto'
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import { normalizeIp } from '@nestjs/throttler'
import type { Request } from 'express'
import { z } from 'zod'
import { ApiException } from '../errors/api.exception.js'
import type { AuthenticatedRequest } from './caller.decorator.js'
import { Public } from './public.decorator.js'

const AUTHORIZATION_PATTERN = /^Bearer ([0-9a-f]{64})$/i
const idSchema = z.uuid().toLowerCase()

/** Requires the sync key and the install id, and sets `request.caller`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    if (this.reflector.get(Public, context.getClass())) {
      return true
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>()
    request.caller = {
      keyHash: createHash('sha256').update(parseSyncKey(request)).digest(),
      installId: parseInstallId(request),
      address: normalizeIp(request.ip ?? ''),
      expectedAccountId: parseExpectedAccountId(request),
    }
    return true
  }
}

function parseSyncKey(request: Request): Buffer {
  const match = AUTHORIZATION_PATTERN.exec(request.get('Authorization') ?? '')
  if (!match) {
    throw new ApiException(
      'unauthorized',
      'Authorization must be "Bearer" and 64 hexadecimal digits'
    )
  }
  return Buffer.from(match[1], 'hex')
}

function parseInstallId(request: Request): string {
  const result = idSchema.safeParse(request.get('X-Install-Id'))
  if (!result.success) {
    throw new ApiException('unauthorized', 'X-Install-Id must be a UUID')
  }
  return result.data
}

function parseExpectedAccountId(request: Request): string | undefined {
  const header = request.get('X-Sync-Account-Id')
  if (header === undefined) {
    return undefined
  }
  const result = idSchema.safeParse(header)
  if (!result.success) {
    throw new ApiException(
      'invalid_request',
      'X-Sync-Account-Id must be a UUID'
    )
  }
  return result.data
}
