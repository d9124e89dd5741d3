import { Inject, Injectable } from '@nestjs/common'
import {
  hours,
  InjectThrottlerStorage,
  minutes,
  type ThrottlerStorage,
} from '@nestjs/throttler'
import { type ServerConfig, serverConfig } from '../config/server.config.js'
import { ApiException } from '../errors/api.exception.js'

const WINDOW_MS_BY_LIMIT = {
  INSTALL_REQUESTS_PER_MINUTE: minutes(1),
  ADDRESS_REQUESTS_PER_MINUTE: minutes(1),
  ADDRESS_NEW_ACCOUNTS_PER_HOUR: hours(1),
}

/** With no block duration, a caller is admitted as soon as its oldest hit leaves the window. */
const BLOCK_DURATION_MS = 0

type LimitName = keyof typeof WINDOW_MS_BY_LIMIT

@Injectable()
export class RateLimitService {
  constructor(
    @InjectThrottlerStorage() private readonly storage: ThrottlerStorage,
    @Inject(serverConfig.KEY) private readonly config: ServerConfig
  ) {}

  /** Counts one hit for `tracker`, and throws `rate_limit_exceeded` above the limit. */
  async consumeQuota(limitName: LimitName, tracker: string): Promise<void> {
    const limit = this.config[limitName]
    const { isBlocked, timeToBlockExpire } = await this.storage.increment(
      `${limitName}:${tracker}`,
      WINDOW_MS_BY_LIMIT[limitName],
      limit,
      BLOCK_DURATION_MS,
      limitName
    )
    if (isBlocked) {
      throw new ApiException(
        'rate_limit_exceeded',
        `Rate exceeds ${limitName} (${limit})`,
        {
          retryAfterSeconds: timeToBlockExpire,
        }
      )
    }
  }
}
