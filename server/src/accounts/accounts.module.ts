import { Module } from '@nestjs/common'
import { RateLimitModule } from '../rate-limit/rate-limit.module.js'
import { AccountRepository } from './account.repository.js'
import { AccountsService } from './accounts.service.js'

@Module({
  imports: [RateLimitModule],
  providers: [AccountRepository, AccountsService],
  exports: [AccountRepository, AccountsService],
})
export class AccountsModule {}
