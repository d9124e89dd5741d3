import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  Unique,
} from 'typeorm'
import { AccountEntity } from '../accounts/account.entity.js'

/**
 * One uploaded file, which owns its chunks. `recordingId`, `byteLength` and `sha256` are set
 * after the last chunk, so a lookup by recording never finds an incomplete upload.
 */
@Entity('media_upload')
@Unique('media_upload_recording_key', ['accountId', 'recordingId'])
@Index('media_upload_expires_at_idx', ['expiresAt'], {
  where: 'expires_at IS NOT NULL',
})
export class UploadEntity {
  @PrimaryColumn('uuid')
  id: string

  @Column('uuid', { name: 'account_id' })
  @ForeignKey(() => AccountEntity, {
    name: 'media_upload_account_id_fkey',
    onDelete: 'CASCADE',
  })
  accountId: string

  @Column('uuid', { name: 'recording_id', nullable: true })
  recordingId: string | null

  @Column('integer', { name: 'byte_length', nullable: true })
  byteLength: number | null

  @Column('text', { nullable: true })
  sha256: string | null

  /** When the cleanup job deletes the upload. Null while a stored recording refers to it. */
  @Column('timestamptz', { name: 'expires_at', nullable: true })
  expiresAt: Date | null
}

/** A complete upload. */
export interface Media {
  uploadId: string
  byteLength: number
  sha256: string
}

export interface MediaKey {
  accountId: string
  recordingId: string
}
