import { createParamDecorator, type ExecutionContext } from '@nestjs/common'
import type { Request } from 'express'

export interface Caller {
  /** SHA-256 of the sync key. The key itself never leaves AuthGuard. */
  keyHash: Buffer
  installId: string
  /** The IPv4 address or the IPv6 /64 prefix. */
  address: string
  /** The optional X-Sync-Account-Id header. */
  expectedAccountId?: string
}

export interface AuthenticatedRequest extends Request {
  caller: Caller
}

export function getCaller(context: ExecutionContext): Caller {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().caller
}

export const CurrentCaller = createParamDecorator((_data: unknown, context) =>
  getCaller(context)
)
