import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm'
import { UploadEntity } from './upload.entity.js'

@Entity('media_chunk')
export class ChunkEntity {
  @PrimaryColumn('uuid', { name: 'upload_id' })
  @ForeignKey(() => UploadEntity, {
    name: 'media_chunk_upload_id_fkey',
    onDelete: 'CASCADE',
  })
  uploadId: string

  @PrimaryColumn('integer', { name: 'byte_offset' })
  byteOffset: number

  @Column('bytea')
  data: Buffer
}
