import { Injectable } from '@nestjs/common'
import { DataSource } from 'typeorm'
import { ChunkEntity } from './chunk.entity.js'

/** Each call is its own transaction, so a slow transfer holds no database connection. */
@Injectable()
export class ChunkRepository {
  constructor(private readonly dataSource: DataSource) {}

  async insertChunk(chunk: ChunkEntity): Promise<void> {
    await this.dataSource.manager.insert(ChunkEntity, chunk)
  }

  async findChunkData(
    uploadId: string,
    byteOffset: number
  ): Promise<Buffer | undefined> {
    const chunk = await this.dataSource.manager.findOneBy(ChunkEntity, {
      uploadId,
      byteOffset,
    })
    return chunk?.data
  }
}
