import { Injectable } from '@nestjs/common'
import { DataSource } from 'typeorm'
import { RecordingEntity } from './recording.entity.js'
import { RecordRepository } from './record.repository.js'
import {
  type RecordingChange,
  recordingChangeSchema,
} from './record.schemas.js'
import { RECORDING_SQL } from './record.sql.js'

@Injectable()
export class RecordingRepository extends RecordRepository<RecordingChange> {
  constructor(dataSource: DataSource) {
    super(dataSource, RecordingEntity, recordingChangeSchema, RECORDING_SQL)
  }
}
