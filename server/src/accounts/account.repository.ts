import { Injectable } from '@nestjs/common'
import DataLoader from 'dataloader'
import { DataSource, type EntityManager } from 'typeorm'
import { type Account, AccountEntity } from './account.entity.js'
import {
  CREATE_ACCOUNT_SQL,
  FIND_ACCOUNTS_SQL,
  LOCK_ACCOUNT_SQL,
  UPDATE_ACCOUNT_SQL,
} from './account.sql.js'

@Injectable()
export class AccountRepository {
  /**
   * Nearly every request is an empty poll, whose only query is this lookup. The lookups of
   * one event loop iteration share one round trip. Nothing is cached.
   */
  private readonly accountLoader = new DataLoader<Buffer, Account | undefined>(
    (keyHashes) => this.findAccounts(keyHashes),
    {
      cache: false,
      batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
    }
  )

  constructor(private readonly dataSource: DataSource) {}

  findAccount(keyHash: Buffer): Promise<Account | undefined> {
    return this.accountLoader.load(keyHash)
  }

  /** Returns the existing account when a concurrent request created it first. */
  async createAccount(keyHash: Buffer): Promise<Account> {
    const [account] = await this.dataSource.query<Account[]>(
      CREATE_ACCOUNT_SQL,
      [keyHash]
    )
    return account
  }

  async lockAccount(
    manager: EntityManager,
    accountId: string
  ): Promise<Account | undefined> {
    const rows = await manager.query<Account[]>(LOCK_ACCOUNT_SQL, [accountId])
    return rows.at(0)
  }

  async updateAccount(manager: EntityManager, account: Account): Promise<void> {
    await manager.query(UPDATE_ACCOUNT_SQL, [
      account.id,
      account.serverUpdatedAt,
      account.recordCount,
    ])
  }

  /** Foreign keys cascade to the records, the media and its chunks. */
  async deleteAccount(keyHash: Buffer): Promise<void> {
    await this.dataSource.manager.delete(AccountEntity, { keyHash })
  }

  /** Returns one entry for each hash, in the same order. */
  private async findAccounts(
    keyHashes: readonly Buffer[]
  ): Promise<(Account | undefined)[]> {
    const rows = await this.dataSource.query<(Account & { keyHash: Buffer })[]>(
      FIND_ACCOUNTS_SQL,
      [keyHashes]
    )
    const accountsByHash = new Map(
      rows.map((row) => [row.keyHash.toString('hex'), row])
    )
    return keyHashes.map((keyHash) =>
      accountsByHash.get(keyHash.toString('hex'))
    )
  }
}
