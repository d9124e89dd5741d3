import type { Database, SqlStatement } from '@/services/database/Database'
import { createPlaceholders } from './createPlaceholders'

export interface RecordVersion {
  id: string
  updatedAt: string
}

/** Why an entry is excluded from pushes. Editing the record clears it. */
export type RejectionCode =
  'invalidRecord' | 'audioMissing' | 'audioTooLarge' | 'accountFull'

export interface OutboxSummary {
  pendingCount: number
  rejections: ReadonlyMap<string, RejectionCode>
}

/** Run it in the same batch as the change, so that neither exists alone. */
export function createEnqueueStatement({
  id,
  updatedAt,
}: RecordVersion): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO sync_outbox (recordId, updatedAt) VALUES (?, ?)',
    parameters: [id, updatedAt],
  }
}

export const ENQUEUE_ALL_STATEMENT: SqlStatement = {
  sql: `INSERT OR REPLACE INTO sync_outbox (recordId, updatedAt)
    SELECT id, updatedAt FROM phrase
    UNION ALL SELECT id, updatedAt FROM recording
    UNION ALL SELECT id, updatedAt FROM tombstone`,
}

/** Keeps the entry of a record that was edited again after `updatedAt`. */
export function createAcknowledgeStatement({
  id,
  updatedAt,
}: RecordVersion): SqlStatement {
  return {
    sql: 'DELETE FROM sync_outbox WHERE recordId = ? AND updatedAt = ?',
    parameters: [id, updatedAt],
  }
}

export function createDiscardStatement(ids: string[]): SqlStatement {
  return {
    sql: `DELETE FROM sync_outbox WHERE recordId IN (${createPlaceholders(ids)})`,
    parameters: ids,
  }
}

export function createRejectStatement(
  { id, updatedAt }: RecordVersion,
  rejectionCode: RejectionCode
): SqlStatement {
  return {
    sql: 'UPDATE sync_outbox SET rejectionCode = ? WHERE recordId = ? AND updatedAt = ?',
    parameters: [rejectionCode, id, updatedAt],
  }
}

/** Makes the entries with `rejectionCode` pending again; by default, all entries. */
export function createRequeueStatement(
  rejectionCode?: RejectionCode
): SqlStatement {
  return {
    sql: 'UPDATE sync_outbox SET rejectionCode = NULL WHERE rejectionCode = coalesce(?, rejectionCode)',
    parameters: [rejectionCode ?? null],
  }
}

export function readPendingEntries(
  database: Database,
  afterId: string,
  limit: number
): Promise<RecordVersion[]> {
  return database.executeQuery({
    sql: `SELECT recordId AS id, updatedAt FROM sync_outbox
      WHERE recordId > ? AND rejectionCode IS NULL
      ORDER BY recordId LIMIT ${limit}`,
    parameters: [afterId],
  })
}

export async function readOutboxSummary(
  database: Database
): Promise<OutboxSummary> {
  const [countRow] = await database.executeQuery<{ pendingCount: number }>({
    sql: 'SELECT count(*) AS pendingCount FROM sync_outbox WHERE rejectionCode IS NULL',
  })
  const rejectedRows = await database.executeQuery<{
    recordId: string
    rejectionCode: RejectionCode
  }>({
    sql: 'SELECT recordId, rejectionCode FROM sync_outbox WHERE rejectionCode IS NOT NULL',
  })
  return {
    pendingCount: countRow?.pendingCount ?? 0,
    rejections: new Map(
      rejectedRows.map((row) => [row.recordId, row.rejectionCode])
    ),
  }
}
