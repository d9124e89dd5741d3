import {
  Column,
  CreateDateColumn,
  Entity,
  PrimaryColumn,
  Unique,
} from 'typeorm'

@Entity('sync_account')
@Unique('sync_account_key_hash_key', ['keyHash'])
export class AccountEntity {
  @PrimaryColumn('uuid')
  id: string

  @Column('bytea', { name: 'key_hash' })
  keyHash: Buffer

  /** The highest `server_updated_at` assigned to a record of this account. */
  @Column('timestamptz', { name: 'server_updated_at' })
  serverUpdatedAt: Date

  /** Phrases and recordings, without tombstones. */
  @Column('integer', { name: 'record_count' })
  recordCount: number

  @CreateDateColumn({ name: 'created_at', type: 'timestamptz' })
  createdAt: Date
}

export type Account = Pick<
  AccountEntity,
  'id' | 'serverUpdatedAt' | 'recordCount'
>
