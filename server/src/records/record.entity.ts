import { Column, PrimaryColumn } from 'typeorm'
import type { PhraseRecord } from './record.schemas.js'

/** The columns that phrases and recordings share. In a tombstone, every nullable column is null. */
export abstract class RecordEntity {
  @PrimaryColumn('uuid', { name: 'account_id' })
  accountId: string

  @PrimaryColumn('uuid')
  id: string

  /** Set by a device. Decides conflicts. */
  @Column('timestamptz', { name: 'updated_at' })
  updatedAt: Date

  /** Set by the server, unique and increasing within an account. Compared with the cursor. */
  @Column('timestamptz', { name: 'server_updated_at' })
  serverUpdatedAt: Date

  @Column('boolean')
  deleted: boolean

  @Column('text', { nullable: true })
  category: PhraseRecord['category'] | null

  @Column('boolean', { nullable: true })
  favourite: boolean | null

  @Column('integer', { name: 'sort_index', nullable: true })
  sortIndex: number | null

  @Column('timestamptz', { name: 'created_at', nullable: true })
  createdAt: Date | null
}

export type RecordVersion = Pick<RecordEntity, 'id' | 'updatedAt' | 'deleted'>
