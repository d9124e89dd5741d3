import { Injectable } from '@nestjs/common'
import type { Account } from '../accounts/account.entity.js'
import { AccountsService } from '../accounts/accounts.service.js'
import type { Caller } from '../auth/caller.decorator.js'
import { PhraseRepository } from '../records/phrase.repository.js'
import type { StoredChange } from '../records/record.repository.js'
import { RecordingRepository } from '../records/recording.repository.js'
import { MAX_BATCH_RECORDS, type PullResponse } from './sync.schemas.js'

@Injectable()
export class PullService {
  constructor(
    private readonly accountsService: AccountsService,
    private readonly phraseRepository: PhraseRepository,
    private readonly recordingRepository: RecordingRepository
  ) {}

  async pullChanges(caller: Caller, cursor?: string): Promise<PullResponse> {
    const account = await this.accountsService.findOrCreateAccount(caller)
    const since = new Date(cursor ?? 0)
    if (since.getTime() < account.serverUpdatedAt.getTime()) {
      return this.readPage(account, since)
    }
    return {
      syncAccountId: account.id,
      phrases: [],
      recordings: [],
      cursor: account.serverUpdatedAt.toISOString(),
      hasMore: false,
    }
  }

  private async readPage(account: Account, since: Date): Promise<PullResponse> {
    // The two queries see different snapshots. The shared upper bound hides a push that
    // commits between them, so the cursor never passes a change that only one of them saw.
    const until = account.serverUpdatedAt
    const query = {
      accountId: account.id,
      since,
      until,
      limit: MAX_BATCH_RECORDS + 1,
    }
    const [phrases, recordings] = await Promise.all([
      this.phraseRepository.findChanges(query),
      this.recordingRepository.findChanges(query),
    ])

    const timestamps = [...phrases, ...recordings]
      .map(({ serverUpdatedAtMs }) => serverUpdatedAtMs)
      .sort((first, second) => first - second)
    const hasMore = timestamps.length > MAX_BATCH_RECORDS
    const cursorMs = hasMore
      ? timestamps[MAX_BATCH_RECORDS - 1]
      : until.getTime()
    return {
      syncAccountId: account.id,
      phrases: selectChangesUntil(phrases, cursorMs),
      recordings: selectChangesUntil(recordings, cursorMs),
      cursor: new Date(cursorMs).toISOString(),
      hasMore,
    }
  }
}

function selectChangesUntil<Change>(
  storedChanges: StoredChange<Change>[],
  cursorMs: number
): Change[] {
  return storedChanges
    .filter(({ serverUpdatedAtMs }) => serverUpdatedAtMs <= cursorMs)
    .map(({ change }) => change)
}
