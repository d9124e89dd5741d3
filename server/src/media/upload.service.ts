import { createHash, randomUUID } from 'node:crypto'
import { Inject, Injectable } from '@nestjs/common'
import { AccountDeletedException } from '../accounts/account-deleted.exception.js'
import { AccountsService } from '../accounts/accounts.service.js'
import type { Caller } from '../auth/caller.decorator.js'
import { type ServerConfig, serverConfig } from '../config/server.config.js'
import { isForeignKeyViolation } from '../database/database-errors.js'
import { ApiException } from '../errors/api.exception.js'
import type { BinaryBody } from './binary-body.decorator.js'
import { ChunkRepository } from './chunk.repository.js'
import { MediaRepository } from './media.repository.js'
import { splitIntoChunks } from './split-into-chunks.js'
import type { Media, MediaKey } from './upload.entity.js'

export const CHUNK_BYTES = 1024 ** 2

@Injectable()
export class UploadService {
  constructor(
    private readonly accountsService: AccountsService,
    private readonly mediaRepository: MediaRepository,
    private readonly chunkRepository: ChunkRepository,
    @Inject(serverConfig.KEY) private readonly config: ServerConfig
  ) {}

  /** Writes the body under a new upload id. The stored file changes only after the last byte. */
  async uploadMedia(
    caller: Caller,
    recordingId: string,
    body: BinaryBody
  ): Promise<void> {
    const { declaredLength, stream } = body
    if (declaredLength !== undefined) {
      this.assertMediaSize(declaredLength)
    }
    const account = await this.accountsService.findOrCreateAccount(caller)
    const key = { accountId: account.id, recordingId }
    const storedBytes = await this.mediaRepository.sumOtherMediaBytes(key)
    this.assertStorageLimit(storedBytes + (declaredLength ?? 0))

    const uploadId = randomUUID()
    try {
      await this.mediaRepository.createUpload(uploadId, account.id)
      await this.commitUpload(key, await this.writeChunks(uploadId, stream))
    } catch (error) {
      throw isForeignKeyViolation(error) ? new AccountDeletedException() : error
    } finally {
      await this.mediaRepository.deleteIncompleteUpload(uploadId)
    }
  }

  private async writeChunks(
    uploadId: string,
    stream: AsyncIterable<Buffer>
  ): Promise<Media> {
    const hash = createHash('sha256')
    let byteLength = 0
    for await (const data of splitIntoChunks(stream, CHUNK_BYTES)) {
      this.assertMediaSize(byteLength + data.length)
      await this.chunkRepository.insertChunk({
        uploadId,
        byteOffset: byteLength,
        data,
      })
      hash.update(data)
      byteLength += data.length
    }
    this.assertMediaSize(byteLength)
    return { uploadId, byteLength, sha256: hash.digest('hex') }
  }

  private commitUpload(key: MediaKey, media: Media): Promise<void> {
    const { accountId, recordingId } = key
    return this.accountsService.runWithAccountLock(
      accountId,
      async (manager) => {
        // Locks the stored row, which the cleanup job could otherwise delete after the lookup.
        await this.mediaRepository.clearExpiry(manager, accountId, [
          recordingId,
        ])
        const storedMedia = await this.mediaRepository.findMedia(key, manager)
        if (storedMedia?.sha256 === media.sha256) {
          // Keeping the stored chunks lets a download in progress finish. Only the expiry is renewed.
          return this.mediaRepository.completeUpload(
            manager,
            recordingId,
            storedMedia
          )
        }
        // Concurrent uploads can each pass the first check of the limit.
        const storedBytes = await this.mediaRepository.sumOtherMediaBytes(
          key,
          manager
        )
        this.assertStorageLimit(storedBytes + media.byteLength)
        await this.mediaRepository.deleteMedia(manager, accountId, [
          recordingId,
        ])
        return this.mediaRepository.completeUpload(manager, recordingId, media)
      }
    )
  }

  private assertMediaSize(byteLength: number): void {
    const limit = this.config.MAX_MEDIA_BYTES
    if (byteLength === 0) {
      throw new ApiException('invalid_request', 'The body is empty')
    }
    if (byteLength > limit) {
      throw new ApiException(
        'media_too_large',
        `Media size ${byteLength} exceeds MAX_MEDIA_BYTES (${limit})`
      )
    }
  }

  private assertStorageLimit(totalBytes: number): void {
    const limit = this.config.MAX_ACCOUNT_MEDIA_BYTES
    if (totalBytes > limit) {
      throw new ApiException(
        'storage_limit_exceeded',
        `Total media size ${totalBytes} exceeds MAX_ACCOUNT_MEDIA_BYTES (${limit})`
      )
    }
  }
}
