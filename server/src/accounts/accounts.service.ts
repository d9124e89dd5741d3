import { Injectable } from '@nestjs/common'
import { DataSource, type EntityManager } from 'typeorm'
import type { Caller } from '../auth/caller.decorator.js'
import { RateLimitService } from '../rate-limit/rate-limit.service.js'
import { AccountDeletedException } from './account-deleted.exception.js'
import type { Account } from './account.entity.js'
import { AccountRepository } from './account.repository.js'

@Injectable()
export class AccountsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accountRepository: AccountRepository,
    private readonly rateLimitService: RateLimitService
  ) {}

  /** Throws instead when the caller expects an account that the key no longer selects. */
  async findOrCreateAccount({
    keyHash,
    address,
    expectedAccountId,
  }: Caller): Promise<Account> {
    const account = await this.accountRepository.findAccount(keyHash)
    if (expectedAccountId && expectedAccountId !== account?.id) {
      throw new AccountDeletedException()
    }
    if (account) {
      return account
    }
    await this.rateLimitService.consumeQuota(
      'ADDRESS_NEW_ACCOUNTS_PER_HOUR',
      address
    )
    return this.accountRepository.createAccount(keyHash)
  }

  /** Runs `operation` in a transaction that excludes the account's other writers on all replicas. */
  runWithAccountLock<Result>(
    accountId: string,
    operation: (manager: EntityManager, account: Account) => Promise<Result>
  ): Promise<Result> {
    return this.dataSource.transaction(async (manager) => {
      const account = await this.accountRepository.lockAccount(
        manager,
        accountId
      )
      if (!account) {
        throw new AccountDeletedException()
      }
      return operation(manager, account)
    })
  }

  deleteAccount(caller: Caller): Promise<void> {
    return this.accountRepository.deleteAccount(caller.keyHash)
  }
}
