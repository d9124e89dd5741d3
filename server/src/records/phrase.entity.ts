import { Check, Column, Entity, ForeignKey, Index } from 'typeorm'
import { AccountEntity } from '../accounts/account.entity.js'
import { RecordEntity } from './record.entity.js'

@Entity('phrase')
@ForeignKey(() => AccountEntity, ['accountId'], ['id'], {
  name: 'phrase_account_id_fkey',
  onDelete: 'CASCADE',
})
@Index('phrase_cursor_idx', ['accountId', 'serverUpdatedAt'])
@Check('phrase_tombstone_check', 'deleted = (text IS NULL)')
export class PhraseEntity extends RecordEntity {
  @Column('text', { nullable: true })
  label: string | null

  @Column('text', { nullable: true })
  text: string | null

  @Column('text', { name: 'voice_id', nullable: true })
  voiceId: string | null
}
