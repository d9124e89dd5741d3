import { Inject, Injectable } from '@nestjs/common'
import type { EntityManager } from 'typeorm'
import type { Account } from '../accounts/account.entity.js'
import { AccountRepository } from '../accounts/account.repository.js'
import { AccountsService } from '../accounts/accounts.service.js'
import type { Caller } from '../auth/caller.decorator.js'
import { type ServerConfig, serverConfig } from '../config/server.config.js'
import { MediaRepository } from '../media/media.repository.js'
import { PhraseRepository } from '../records/phrase.repository.js'
import type {
  PhraseChange,
  RecordingChange,
} from '../records/record.schemas.js'
import { RecordingRepository } from '../records/recording.repository.js'
import { checkRecordLimit } from './check-record-limit.js'
import { type Resolution, resolveConflicts } from './resolve-conflicts.js'
import type { PushRequest, PushResponse } from './sync.schemas.js'

interface ResolvedPush {
  phrases: Resolution<PhraseChange>
  recordings: Resolution<RecordingChange>
}

@Injectable()
export class PushService {
  constructor(
    private readonly accountsService: AccountsService,
    private readonly accountRepository: AccountRepository,
    private readonly phraseRepository: PhraseRepository,
    private readonly recordingRepository: RecordingRepository,
    private readonly mediaRepository: MediaRepository,
    @Inject(serverConfig.KEY) private readonly config: ServerConfig
  ) {}

  async pushChanges(
    caller: Caller,
    request: PushRequest
  ): Promise<PushResponse> {
    const { id } = await this.accountsService.findOrCreateAccount(caller)
    return this.accountsService.runWithAccountLock(
      id,
      async (manager, account) => {
        const push = await this.resolvePush(manager, id, request)
        await this.storeChanges(manager, account, push)
        await this.pruneTombstones(manager, id, push)
        await this.updateMedia(manager, id, push.recordings.acceptedChanges)
        return { conflicts: await this.findConflicts(manager, id, push) }
      }
    )
  }

  private async resolvePush(
    manager: EntityManager,
    accountId: string,
    { phrases, recordings }: PushRequest
  ): Promise<ResolvedPush> {
    const phraseVersions = await this.phraseRepository.findVersions(
      manager,
      accountId,
      phrases
    )
    const recordingVersions = await this.recordingRepository.findVersions(
      manager,
      accountId,
      recordings
    )
    return {
      phrases: resolveConflicts(phrases, phraseVersions),
      recordings: resolveConflicts(recordings, recordingVersions),
    }
  }

  private async storeChanges(
    manager: EntityManager,
    account: Account,
    { phrases, recordings }: ResolvedPush
  ): Promise<void> {
    const { id } = account
    const recordCount = checkRecordLimit(
      account.recordCount,
      [phrases, recordings],
      this.config.MAX_ACCOUNT_RECORDS
    )
    // Timestamps continue from the locked row, so cursor order equals commit order
    // even when this replica's clock is behind.
    const baseTime = new Date(
      Math.max(Date.now(), account.serverUpdatedAt.getTime())
    )
    const lastPhraseTime = await this.phraseRepository.upsertChanges(
      manager,
      id,
      phrases.acceptedChanges,
      baseTime
    )
    const serverUpdatedAt = await this.recordingRepository.upsertChanges(
      manager,
      id,
      recordings.acceptedChanges,
      lastPhraseTime
    )
    await this.accountRepository.updateAccount(manager, {
      id,
      serverUpdatedAt,
      recordCount,
    })
  }

  /** Rejecting a tombstone at the limit would leave its record undeletable. */
  private async pruneTombstones(
    manager: EntityManager,
    accountId: string,
    { phrases, recordings }: ResolvedPush
  ): Promise<void> {
    const maxCount = this.config.MAX_ACCOUNT_TOMBSTONES
    if (phrases.acceptedChanges.some(({ deleted }) => deleted)) {
      await this.phraseRepository.pruneTombstones(manager, accountId, maxCount)
    }
    if (recordings.acceptedChanges.some(({ deleted }) => deleted)) {
      await this.recordingRepository.pruneTombstones(
        manager,
        accountId,
        maxCount
      )
    }
  }

  private async updateMedia(
    manager: EntityManager,
    accountId: string,
    changes: RecordingChange[]
  ): Promise<void> {
    if (changes.length === 0) {
      return
    }
    const deletedIds = changes
      .filter(({ deleted }) => deleted)
      .map(({ id }) => id)
    const retainedIds = changes
      .filter(({ deleted }) => !deleted)
      .map(({ id }) => id)
    await this.mediaRepository.deleteMedia(manager, accountId, deletedIds)
    await this.mediaRepository.clearExpiry(manager, accountId, retainedIds)
  }

  private async findConflicts(
    manager: EntityManager,
    accountId: string,
    { phrases, recordings }: ResolvedPush
  ): Promise<PushResponse['conflicts']> {
    return {
      phrases: await this.phraseRepository.findByIds(
        manager,
        accountId,
        phrases.conflictIds
      ),
      recordings: await this.recordingRepository.findByIds(
        manager,
        accountId,
        recordings.conflictIds
      ),
    }
  }
}
