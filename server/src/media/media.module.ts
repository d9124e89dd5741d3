import { Module } from '@nestjs/common'
import { AccountsModule } from '../accounts/accounts.module.js'
import { ChunkRepository } from './chunk.repository.js'
import { DownloadService } from './download.service.js'
import { MediaCleanupService } from './media-cleanup.service.js'
import { MediaController } from './media.controller.js'
import { MediaRepository } from './media.repository.js'
import { UploadService } from './upload.service.js'

@Module({
  imports: [AccountsModule],
  controllers: [MediaController],
  providers: [
    ChunkRepository,
    MediaRepository,
    UploadService,
    DownloadService,
    MediaCleanupService,
  ],
  exports: [MediaRepository],
})
export class MediaModule {}
