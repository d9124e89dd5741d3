import { Module } from '@nestjs/common'
import { ThrottlerModule } from '@nestjs/throttler'
import { RateLimitService } from './rate-limit.service.js'

@Module({
  imports: [ThrottlerModule.forRoot()],
  providers: [RateLimitService],
  exports: [RateLimitService],
})
export class RateLimitModule {}
