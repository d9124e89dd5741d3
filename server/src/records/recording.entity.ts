import { Check, Column, Entity, ForeignKey, Index } from 'typeorm'
import { AccountEntity } from '../accounts/account.entity.js'
import { RecordEntity } from './record.entity.js'
import type { RecordingRecord } from './record.schemas.js'

@Entity('recording')
@ForeignKey(() => AccountEntity, ['accountId'], ['id'], {
  name: 'recording_account_id_fkey',
  onDelete: 'CASCADE',
})
@Index('recording_cursor_idx', ['accountId', 'serverUpdatedAt'])
@Check('recording_tombstone_check', 'deleted = (title IS NULL)')
export class RecordingEntity extends RecordEntity {
  @Column('text', { nullable: true })
  title: string | null

  @Column('double precision', { name: 'duration_sec', nullable: true })
  durationSec: number | null

  @Column('text', { nullable: true })
  source: RecordingRecord['source'] | null

  @Column('text', { name: 'audio_format', nullable: true })
  audioFormat: RecordingRecord['audioFormat'] | null

  @Column('text', { nullable: true })
  sha256: string | null
}
