import { Injectable } from '@nestjs/common'
import { DataSource, type EntityManager, In, IsNull } from 'typeorm'
import { type Media, type MediaKey, UploadEntity } from './upload.entity.js'

/** Exceeds the HTTP request timeout, so an upload in progress never expires. */
const INCOMPLETE_UPLOAD_TTL = '2 hours'
const UNREFERENCED_MEDIA_TTL = '24 hours'

@Injectable()
export class MediaRepository {
  constructor(private readonly dataSource: DataSource) {}

  async findMedia(
    key: MediaKey,
    manager = this.dataSource.manager
  ): Promise<Media | undefined> {
    const rows = await manager.query<Media[]>(
      `SELECT id AS "uploadId", byte_length AS "byteLength", sha256
       FROM media_upload WHERE account_id = $1 AND recording_id = $2`,
      [key.accountId, key.recordingId]
    )
    return rows.at(0)
  }

  /** Sums the account's complete uploads, except the one that `key` would replace. */
  async sumOtherMediaBytes(
    key: MediaKey,
    manager = this.dataSource.manager
  ): Promise<number> {
    const [{ total }] = await manager.query<{ total: string }[]>(
      `SELECT coalesce(sum(byte_length), 0) AS total
       FROM media_upload WHERE account_id = $1 AND recording_id <> $2`,
      [key.accountId, key.recordingId]
    )
    return Number(total)
  }

  async createUpload(uploadId: string, accountId: string): Promise<void> {
    await this.dataSource.query(
      `INSERT INTO media_upload (id, account_id, expires_at)
       VALUES ($1, $2, now() + $3::interval)`,
      [uploadId, accountId, INCOMPLETE_UPLOAD_TTL]
    )
  }

  /** Makes the upload visible. It expires unless its recording is stored or arrives in time. */
  async completeUpload(
    manager: EntityManager,
    recordingId: string,
    media: Media
  ): Promise<void> {
    await manager.query(
      `UPDATE media_upload
       SET recording_id = $2, byte_length = $3, sha256 = $4, expires_at = CASE
         WHEN EXISTS (
           SELECT FROM recording
           WHERE account_id = media_upload.account_id AND id = $2 AND NOT deleted
         ) THEN NULL
         ELSE now() + $5::interval
       END
       WHERE id = $1`,
      [
        media.uploadId,
        recordingId,
        media.byteLength,
        media.sha256,
        UNREFERENCED_MEDIA_TTL,
      ]
    )
  }

  /** Spares a complete upload: a commit can succeed although its acknowledgement is lost. */
  async deleteIncompleteUpload(uploadId: string): Promise<void> {
    await this.dataSource.manager.delete(UploadEntity, {
      id: uploadId,
      recordingId: IsNull(),
    })
  }

  async clearExpiry(
    manager: EntityManager,
    accountId: string,
    recordingIds: string[]
  ): Promise<void> {
    await manager.update(
      UploadEntity,
      { accountId, recordingId: In(recordingIds) },
      { expiresAt: null }
    )
  }

  async deleteMedia(
    manager: EntityManager,
    accountId: string,
    recordingIds: string[]
  ): Promise<void> {
    await manager.delete(UploadEntity, {
      accountId,
      recordingId: In(recordingIds),
    })
  }

  /** Returns the number deleted. Skips rows that a push or another replica has locked. */
  async deleteExpiredUploads(limit: number): Promise<number> {
    const [, deletedCount] = await this.dataSource.query<[unknown, number]>(
      `DELETE FROM media_upload WHERE id IN (
         SELECT id FROM media_upload WHERE expires_at < now()
         LIMIT $1 FOR UPDATE SKIP LOCKED
       )`,
      [limit]
    )
    return deletedCount
  }
}
