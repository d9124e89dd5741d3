import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  createPhrase,
  createPhrases,
  createRecording,
  createTombstone,
  LATER,
  LATEST,
} from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp({ MAX_ACCOUNT_RECORDS: '2' })

describe('an account at MAX_ACCOUNT_RECORDS', () => {
  const stored = createPhrase()
  const edit = { ...stored, text: 'Edited', updatedAt: LATER }
  const tombstone = createTombstone(stored.id)

  beforeEach(async () => {
    await context.client
      .pushChanges({ phrases: [stored], recordings: [createRecording()] })
      .expect(200)
  })

  it('lists only the additions that do not fit', async () => {
    const [first, second] = createPhrases(2)

    const response = await context.client.pushChanges({
      phrases: [first, second, tombstone],
    })

    expect(response.body).toEqual({
      statusCode: 413,
      code: 'record_limit_exceeded',
      message: 'Record count 3 exceeds MAX_ACCOUNT_RECORDS (2)',
      recordIds: [second.id],
    })
  })

  it('stores nothing from a rejected push', async () => {
    await context.client
      .pushChanges({ phrases: [edit, createPhrase()] })
      .expect(413)

    expect((await context.client.pullPage()).phrases).toEqual([stored])
  })

  it.each([
    ['an edit', edit],
    ['a tombstone', tombstone],
    ['the tombstone of an unknown record', createTombstone(randomUUID())],
  ])('accepts %s', async (_description, change) => {
    const response = await context.client.pushChanges({ phrases: [change] })

    expect(response.status).toBe(200)
  })

  it('accepts a tombstone that leaves the account over the limit', async () => {
    await context.database.dataSource.query(
      'UPDATE sync_account SET record_count = 10'
    )

    const response = await context.client.pushChanges({ phrases: [tombstone] })

    expect(response.status).toBe(200)
  })

  it('accepts a new record after a deletion', async () => {
    await context.client.pushChanges({ phrases: [tombstone] })

    const response = await context.client.pushChanges({
      phrases: [createPhrase()],
    })

    expect(response.status).toBe(200)
  })

  it('counts an edit that replaces a tombstone as an addition', async () => {
    await context.client.pushChanges({ phrases: [tombstone, createPhrase()] })

    const response = await context.client.pushChanges({
      phrases: [{ ...edit, updatedAt: LATEST }],
    })

    expect(response.body.recordIds).toEqual([stored.id])
  })
})
