import {
  And,
  type DataSource,
  type EntityManager,
  type EntityTarget,
  In,
  LessThanOrEqual,
  MoreThan,
} from 'typeorm'
import type { z } from 'zod'
import type { RecordEntity, RecordVersion } from './record.entity.js'
import type { RecordChange } from './record.schemas.js'
import type { RecordStatements } from './record.sql.js'

interface ChangeQuery {
  accountId: string
  /** Exclusive lower bound of `server_updated_at`. */
  since: Date
  /** Inclusive upper bound of `server_updated_at`. */
  until: Date
  limit: number
}

export interface StoredChange<Change> {
  change: Change
  serverUpdatedAtMs: number
}

export abstract class RecordRepository<Change extends RecordChange> {
  protected constructor(
    private readonly dataSource: DataSource,
    private readonly entity: EntityTarget<RecordEntity>,
    private readonly schema: z.ZodType<Change>,
    private readonly statements: RecordStatements
  ) {}

  async findChanges({
    accountId,
    since,
    until,
    limit,
  }: ChangeQuery): Promise<StoredChange<Change>[]> {
    const rows = await this.dataSource.manager.find(this.entity, {
      where: {
        accountId,
        serverUpdatedAt: And(MoreThan(since), LessThanOrEqual(until)),
      },
      order: { serverUpdatedAt: 'ASC' },
      take: limit,
    })
    return rows.map((row) => ({
      change: this.toChange(row),
      serverUpdatedAtMs: row.serverUpdatedAt.getTime(),
    }))
  }

  async findByIds(
    manager: EntityManager,
    accountId: string,
    ids: string[]
  ): Promise<Change[]> {
    if (ids.length === 0) {
      return []
    }
    const rows = await manager.findBy(this.entity, { accountId, id: In(ids) })
    return rows.map((row) => this.toChange(row))
  }

  async findVersions(
    manager: EntityManager,
    accountId: string,
    changes: Change[]
  ): Promise<RecordVersion[]> {
    if (changes.length === 0) {
      return []
    }
    const ids = changes.map(({ id }) => id)
    return manager.query(this.statements.findVersions, [accountId, ids])
  }

  /** Gives each change its own millisecond after `baseTime`, and returns the last one. */
  async upsertChanges(
    manager: EntityManager,
    accountId: string,
    changes: Change[],
    baseTime: Date
  ): Promise<Date> {
    if (changes.length > 0) {
      await manager.query(this.statements.upsert, [
        accountId,
        baseTime,
        JSON.stringify(changes),
      ])
    }
    return new Date(baseTime.getTime() + changes.length)
  }

  /** Deletes all but the `maxCount` tombstones that were stored last. */
  async pruneTombstones(
    manager: EntityManager,
    accountId: string,
    maxCount: number
  ): Promise<void> {
    await manager.query(this.statements.pruneTombstones, [accountId, maxCount])
  }

  /** The schema strips the server's own columns, and the null columns of a tombstone. */
  private toChange(row: Readonly<RecordEntity>): Change {
    return this.schema.parse({
      ...row,
      createdAt: row.createdAt?.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    })
  }
}
