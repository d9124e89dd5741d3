import type { SqlStatement } from '@/services/database/Database'

export interface RecordVersion {
  id: string
  updatedAt: string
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
