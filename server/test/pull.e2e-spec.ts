import { describe, expect, it } from 'vitest'
import {
  createPhrase,
  createPhrases,
  createRecording,
  createRecordings,
  LATER,
} from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()

describe('GET /sync', () => {
  it('returns an empty page for a new account', async () => {
    expect(await context.client.pullPage()).toEqual({
      syncAccountId: expect.any(String),
      phrases: [],
      recordings: [],
      cursor: '1970-01-01T00:00:00.000Z',
      hasMore: false,
    })
  })

  it('returns the records that another device pushed', async () => {
    const phrases = [
      createPhrase({ voiceId: 'voice.ava', favourite: true, sortIndex: -3 }),
    ]
    const recordings = [createRecording({ category: 'greeting' })]
    await context.client.pushChanges({ phrases, recordings })

    const page = await context.createClient(context.client.syncKey).pullPage()

    expect(page.phrases).toEqual(phrases)
    expect(page.recordings).toEqual(recordings)
  })

  it('keeps the cursor when nothing changed', async () => {
    const { client } = context
    await client.pushChanges({ phrases: [createPhrase()] })
    const { cursor } = await client.pullPage()

    expect(await client.pullPage(cursor)).toMatchObject({ phrases: [], cursor })
  })

  it('returns an offline edit whose updatedAt is earlier than the cursor', async () => {
    const { client } = context
    const phrase = createPhrase()
    await client.pushChanges({ phrases: [phrase, createPhrase()] })
    const { cursor } = await client.pullPage()
    const edit = { ...phrase, text: 'Edited offline', updatedAt: LATER }

    await client.pushChanges({ phrases: [edit] })

    expect((await client.pullPage(cursor)).phrases).toEqual([edit])
  })

  it('returns a change that a replica with a slower clock stored', async () => {
    const { client, database } = context
    await client.pullPage()
    await database.dataSource.query(
      `UPDATE sync_account SET server_updated_at = '2999-01-01'`
    )
    const { cursor } = await client.pullPage()
    const phrases = [createPhrase()]

    await client.pushChanges({ phrases })

    expect((await client.pullPage(cursor)).phrases).toEqual(phrases)
  })

  it('splits phrases and recordings together into pages of 500', async () => {
    const { client } = context
    const recordings = createRecordings(300)
    const phrases = createPhrases(300)
    await client.pushChanges({ recordings })
    await client.pushChanges({ phrases })

    const firstPage = await client.pullPage()
    const secondPage = await client.pullPage(firstPage.cursor)

    expect(firstPage).toMatchObject({
      recordings,
      phrases: phrases.slice(0, 200),
      hasMore: true,
    })
    expect(secondPage).toMatchObject({
      recordings: [],
      phrases: phrases.slice(200),
      hasMore: false,
    })
  })

  it('reports no further page after exactly 500 records', async () => {
    await context.client
      .pushChanges({ phrases: createPhrases(500) })
      .expect(200)

    expect((await context.client.pullPage()).hasMore).toBe(false)
  })

  it.each(['', 'yesterday', '2026-02-30T00:00:00Z', '0000-01-01T00:00:00Z'])(
    'rejects since="%s"',
    async (since) => {
      const response = await context.client.pullChanges(since)

      expect(response.body).toEqual({
        statusCode: 400,
        code: 'invalid_request',
        message: expect.stringMatching(/^since: /),
      })
    }
  )
})
