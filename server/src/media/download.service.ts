import { Injectable } from '@nestjs/common'
import { AccountRepository } from '../accounts/account.repository.js'
import type { Caller } from '../auth/caller.decorator.js'
import { ApiException } from '../errors/api.exception.js'
import { ChunkRepository } from './chunk.repository.js'
import { MediaRepository } from './media.repository.js'
import type { Media } from './upload.entity.js'

@Injectable()
export class DownloadService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly mediaRepository: MediaRepository,
    private readonly chunkRepository: ChunkRepository
  ) {}

  async getMedia(caller: Caller, recordingId: string): Promise<Media> {
    const account = await this.accountRepository.findAccount(caller.keyHash)
    const media =
      account &&
      (await this.mediaRepository.findMedia({
        accountId: account.id,
        recordingId,
      }))
    if (!media) {
      throw new ApiException(
        'media_not_found',
        `The account has no media with id ${recordingId}`
      )
    }
    return media
  }

  async *readChunks({ uploadId, byteLength }: Media): AsyncGenerator<Buffer> {
    let byteOffset = 0
    while (byteOffset < byteLength) {
      const data = await this.chunkRepository.findChunkData(
        uploadId,
        byteOffset
      )
      if (!data) {
        throw new ApiException(
          'media_not_found',
          'The media was deleted during the download'
        )
      }
      byteOffset += data.length
      yield data
    }
  }
}
