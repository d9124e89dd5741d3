import { Injectable, Logger } from '@nestjs/common'
import { Cron, CronExpression } from '@nestjs/schedule'
import { MediaRepository } from './media.repository.js'

/** Small, because one upload cascades to as many as 100 chunks. */
export const CLEANUP_BATCH_SIZE = 20

/** Deletes the uploads of killed processes, and media that no recording refers to. */
@Injectable()
export class MediaCleanupService {
  private readonly logger = new Logger(MediaCleanupService.name)

  constructor(private readonly mediaRepository: MediaRepository) {}

  @Cron(CronExpression.EVERY_10_MINUTES, {
    name: 'media-cleanup',
    waitForCompletion: true,
  })
  async deleteExpiredUploads(): Promise<void> {
    try {
      let deletedCount: number
      do {
        deletedCount =
          await this.mediaRepository.deleteExpiredUploads(CLEANUP_BATCH_SIZE)
        this.logger.debug({ deletedCount }, 'Deleted expired uploads')
      } while (deletedCount >= CLEANUP_BATCH_SIZE)
    } catch (error) {
      this.logger.error({ err: error }, 'Media cleanup failed')
    }
  }
}
