import { randomBytes, randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { CHUNK_BYTES } from '../src/media/upload.service.js'
import { startDatabaseProxy } from './support/database-proxy.js'
import { setUpTestApp } from './support/test-app.js'
import { startWriteLoad } from './support/write-load.js'

const context = setUpTestApp()
const { countChunks } = context
const id = randomUUID()
const audio = randomBytes(CHUNK_BYTES)

describe('a killed server', () => {
  it('loses no acknowledged record', async () => {
    const replica = await context.startReplica()
    const load = startWriteLoad([replica.client])
    await load.waitForMoreRecords(200)

    await replica.stopProcess('SIGKILL')
    await load.stopWriters()

    const restartedReplica = await context.startReplica()
    const { ids } = await restartedReplica.client.pullAllIds()
    expect(load.findMissingIds(ids)).toEqual([])
  })

  it('has the chunks of its upload cleaned up, and the stored file kept', async () => {
    const replica = await context.startReplica()
    await replica.client.uploadMedia(id, audio)
    replica.client.startUpload(id, randomBytes(2 * CHUNK_BYTES))
    await expect.poll(countChunks).toBe(3)

    await replica.stopProcess('SIGKILL')
    await context.runCleanupAfter('3 hours')

    expect(await countChunks()).toBe(1)
    expect(await context.client.hasAudio(id, audio)).toBe(true)
  })
})

describe('a server that receives SIGTERM', () => {
  it('finishes an upload in progress', async () => {
    const replica = await context.startReplica()
    const upload = replica.client.startUpload(id, audio)
    await expect.poll(countChunks).toBe(1)

    const shutdown = replica.stopProcess('SIGTERM')
    await expect
      .poll(() => replica.client.pullChanges().catch(({ message }) => message))
      .toContain('ECONNREFUSED')
    upload.request.end(audio)
    await shutdown

    expect(await upload.statusCode).toBe(204)
  })
})

describe('a database outage', () => {
  it.each(['/health', '/sync', '/media/6f1c2a54-8f0e-4c0b-9d57-3a1b2c3d4e5f'])(
    'answers %s with 503 and Retry-After',
    async (path) => {
      const proxy = await startDatabaseProxy(context.database.url)
      const replica = await context.startReplica(proxy.url)

      proxy.startOutage()
      const response = await replica.client.sendRequest('get', path)

      expect(response.body).toMatchObject({
        statusCode: 503,
        code: 'database_unavailable',
      })
      expect(response.get('Retry-After')).toBe('5')
    }
  )

  it('loses no acknowledged record, and writes resume after it', async () => {
    const proxy = await startDatabaseProxy(context.database.url)
    const replica = await context.startReplica(proxy.url)
    const load = startWriteLoad([replica.client])
    await load.waitForMoreRecords(100)

    proxy.startOutage()
    await expect.poll(() => load.errorCodes.size).toBeGreaterThan(0)
    proxy.endOutage()
    await load.waitForMoreRecords(100)
    await load.stopWriters()

    expect(
      load.findMissingIds((await replica.client.pullAllIds()).ids)
    ).toEqual([])
    expect(load.errorCodes).toEqual(new Set(['database_unavailable']))
  })

  it('loses no acknowledged record when PostgreSQL terminates the connections', async () => {
    const load = startWriteLoad([context.client])
    await load.waitForMoreRecords(100)

    await context.database.dataSource.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`)
    await load.waitForMoreRecords(100)
    await load.stopWriters()

    expect(
      load.findMissingIds((await context.client.pullAllIds()).ids)
    ).toEqual([])
    expect(load.errorCodes).not.toContain('internal_error')
  })
})
