import { z } from 'zod'
import type { PullResponse } from '@/api/generated'
import {
  MAX_BATCH_RECORDS,
  type RecordTable,
  type ServerAccount,
} from './ServerAccount'
import { ServerError } from './ServerError'

const cursorSchema = z.iso.datetime().nullable()

export function readPage(
  account: ServerAccount,
  since: string | null
): PullResponse {
  if (!cursorSchema.safeParse(since).success)
    throw new ServerError(400, 'invalid_request')
  const sinceMs = since ? Date.parse(since) : 0
  const timestamps = [
    ...account.phrases.values(),
    ...account.recordings.values(),
  ]
    .map(({ serverUpdatedAtMs }) => serverUpdatedAtMs)
    .filter((timestamp) => timestamp > sinceMs)
    .sort((first, second) => first - second)
  const cursorMs =
    timestamps[MAX_BATCH_RECORDS - 1] ?? account.serverUpdatedAtMs

  function selectChanges<Change>(table: RecordTable<Change>): Change[] {
    return [...table.values()]
      .filter(
        (row) =>
          row.serverUpdatedAtMs > sinceMs && row.serverUpdatedAtMs <= cursorMs
      )
      .map(({ change }) => change)
  }

  return {
    syncAccountId: account.id,
    phrases: selectChanges(account.phrases),
    recordings: selectChanges(account.recordings),
    cursor: new Date(cursorMs).toISOString(),
    hasMore: timestamps.length > MAX_BATCH_RECORDS,
  }
}
