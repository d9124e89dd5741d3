import { Injectable } from '@nestjs/common'
import { DataSource } from 'typeorm'
import { PhraseEntity } from './phrase.entity.js'
import { RecordRepository } from './record.repository.js'
import { type PhraseChange, phraseChangeSchema } from './record.schemas.js'
import { PHRASE_SQL } from './record.sql.js'

@Injectable()
export class PhraseRepository extends RecordRepository<PhraseChange> {
  constructor(dataSource: DataSource) {
    super(dataSource, PhraseEntity, phraseChangeSchema, PHRASE_SQL)
  }
}
