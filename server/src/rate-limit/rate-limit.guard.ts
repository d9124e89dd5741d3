import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import { getCaller } from '../auth/caller.decorator.js'
import { Public } from '../auth/public.decorator.js'
import { RateLimitService } from './rate-limit.service.js'

/**
 * Limits requests across all authenticated routes. ThrottlerGuard counts each route
 * separately, and renames Retry-After when there is more than one limit.
 */
@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimitService: RateLimitService
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(Public, context.getClass())) {
      return true
    }
    const { installId, address } = getCaller(context)
    // The install comes first, so that one faulty device cannot exhaust a shared address.
    await this.rateLimitService.consumeQuota(
      'INSTALL_REQUESTS_PER_MINUTE',
      installId
    )
    await this.rateLimitService.consumeQuota(
      'ADDRESS_REQUESTS_PER_MINUTE',
      address
    )
    return true
  }
}
