import { Injectable } from '@nestjs/common'
import { DataSource, type EntityManager } from 'typeorm'
import { type Account, AccountEntity } from './account.entity.js'
import {
  CREATE_ACCOUNT_SQL,
  FIND_ACCOUNT_SQL,
  LOCK_ACCOUNT_SQL,
  UPDATE_ACCOUNT_SQL,
} from './account.sql.js'

@Injectable()
export class AccountRepository {
  constructor(private readonly dataSource: DataSource) {}

  async findAccount(keyHash: Buffer): Promise<Account | undefined> {
    const rows = await this.dataSource.query<Account[]>(FIND_ACCOUNT_SQL, [
      keyHash,
    ])
    return rows.at(0)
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
}
