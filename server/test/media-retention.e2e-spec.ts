import { randomBytes } from 'node:crypto'
import { SchedulerRegistry } from '@nestjs/schedule'
import { describe, expect, it } from 'vitest'
import { CLEANUP_BATCH_SIZE } from '../src/media/media-cleanup.service.js'
import {
  createRecording,
  createRecordings,
  createTombstone,
  LATEST,
} from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()
const { countChunks } = context
const audio = randomBytes(10)
const recording = createRecording()
const tombstone = createTombstone(recording.id)
const latestEdit = { ...recording, updatedAt: LATEST }

async function uploadAudio(id = recording.id) {
  await context.client.uploadMedia(id, audio).expect(204)
}

async function pushRecording(change: object) {
  await context.client.pushChanges({ recordings: [change] }).expect(200)
}

function countBlockedQueries() {
  return context.database.countRows(
    `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
  )
}

describe('a tombstone', () => {
  it('erases the media of its recording', async () => {
    await uploadAudio()
    await pushRecording(recording)

    await pushRecording(tombstone)

    expect(await countChunks()).toBe(0)
  })

  it('keeps the media when it loses to an edit', async () => {
    await uploadAudio()
    await pushRecording(latestEdit)

    await pushRecording(tombstone)

    expect(await countChunks()).toBe(1)
  })

  it('keeps the media when it deletes a phrase with the same id', async () => {
    await uploadAudio()

    await context.client.pushChanges({ phrases: [tombstone] }).expect(200)

    expect(await countChunks()).toBe(1)
  })

  it('does not erase audio uploaded for a later edit when it is repeated', async () => {
    await pushRecording(tombstone)
    await uploadAudio()

    await pushRecording(tombstone)
    await pushRecording(latestEdit)
    await context.runCleanupAfter('1 year')

    expect(await context.client.hasAudio(recording.id, audio)).toBe(true)
  })
})

describe('the media cleanup', () => {
  it('is scheduled at startup', () => {
    const job = context.app.get(SchedulerRegistry).getCronJob('media-cleanup')

    expect(job.isActive).toBe(true)
  })

  it('waits 24 hours for the record', async () => {
    await uploadAudio()

    await context.runCleanupAfter('23 hours')

    expect(await countChunks()).toBe(1)
  })

  it('restarts the 24 hours when the upload is repeated', async () => {
    await uploadAudio()
    await context.runCleanupAfter('23 hours')

    await uploadAudio()
    await context.runCleanupAfter('23 hours')

    expect(await countChunks()).toBe(1)
  })

  it('does not lose an upload that is repeated during the deletion', async () => {
    await uploadAudio()
    const cleanup = context.database.dataSource.createQueryRunner()
    await cleanup.startTransaction()
    await cleanup.query('DELETE FROM media_upload')

    const repeatedUpload = uploadAudio()
    await expect.poll(countBlockedQueries).toBe(1)
    await cleanup.commitTransaction()
    await cleanup.release()
    await repeatedUpload

    expect(await countChunks()).toBe(1)
  })

  it('deletes all media whose records never arrive', async () => {
    await Promise.all(
      createRecordings(CLEANUP_BATCH_SIZE + 1).map(({ id }) => uploadAudio(id))
    )

    await context.runCleanupAfter('25 hours')

    expect(await countChunks()).toBe(0)
  })

  it('deletes media whose record lost to a tombstone', async () => {
    await pushRecording(tombstone)
    await uploadAudio()
    await pushRecording(recording)

    await context.runCleanupAfter('25 hours')

    expect(await countChunks()).toBe(0)
  })

  it('keeps media that was uploaded before its record', async () => {
    await uploadAudio()
    await pushRecording(recording)

    await context.runCleanupAfter('1 year')

    expect(await countChunks()).toBe(1)
  })

  it('keeps media that was uploaded after its record', async () => {
    await pushRecording(recording)
    await uploadAudio()

    await context.runCleanupAfter('1 year')

    expect(await countChunks()).toBe(1)
  })
})
