import { Module } from '@nestjs/common'
import { AccountsModule } from '../accounts/accounts.module.js'
import { MediaModule } from '../media/media.module.js'
import { RecordsModule } from '../records/records.module.js'
import { PullService } from './pull.service.js'
import { PushService } from './push.service.js'
import { SyncController } from './sync.controller.js'

@Module({
  imports: [AccountsModule, RecordsModule, MediaModule],
  controllers: [SyncController],
  providers: [PullService, PushService],
})
export class SyncModule {}
