import { Module } from '@nestjs/common'
import { PhraseRepository } from './phrase.repository.js'
import { RecordingRepository } from './recording.repository.js'

@Module({
  providers: [PhraseRepository, RecordingRepository],
  exports: [PhraseRepository, RecordingRepository],
})
export class RecordsModule {}
