import { describe, expect, it } from 'vitest'
import {
  createPhrase,
  createRecording,
  createTombstone,
  LATER,
  LATEST,
} from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()

describe.each([
  ['phrases', createPhrase()],
  ['recordings', createRecording()],
] as const)('POST /sync conflicts in %s', (listName, original) => {
  const edit = { ...original, favourite: true, updatedAt: LATER }
  const tombstone = createTombstone(original.id, LATER)

  it.each([
    ['a later edit over a record', original, edit],
    ['a later tombstone over a record', original, tombstone],
    [
      'a later edit over a tombstone',
      tombstone,
      { ...edit, updatedAt: LATEST },
    ],
  ])('stores %s', async (_description, stored, pushed) => {
    await context.client.pushChanges({ [listName]: [stored] }).expect(200)

    const response = await context.client.pushChanges({ [listName]: [pushed] })

    expect(response.body).toEqual({
      conflicts: { phrases: [], recordings: [] },
    })
    expect((await context.client.pullPage())[listName]).toEqual([pushed])
  })

  it.each([
    ['a record against an earlier edit', edit, original],
    ['a record against a tie', edit, { ...edit, sortIndex: 9 }],
    ['a record against a tied tombstone', edit, tombstone],
    ['a tombstone against an earlier edit', tombstone, original],
  ])('keeps and returns %s', async (_description, stored, pushed) => {
    await context.client.pushChanges({ [listName]: [stored] })

    const response = await context.client.pushChanges({ [listName]: [pushed] })

    expect(response.body.conflicts[listName]).toEqual([stored])
    expect((await context.client.pullPage())[listName]).toEqual([stored])
  })
})

describe('POST /sync', () => {
  it('publishes no change when a push is repeated', async () => {
    const { client } = context
    const phrases = [createPhrase()]
    await client.pushChanges({ phrases })
    const { cursor } = await client.pullPage()

    await client.pushChanges({ phrases }).expect(200)

    expect((await client.pullPage(cursor)).phrases).toEqual([])
  })

  it('erases the content of deleted records', async () => {
    const phrase = createPhrase()
    const recording = createRecording()
    await context.client.pushChanges({
      phrases: [phrase],
      recordings: [recording],
    })

    await context.client.pushChanges({
      phrases: [createTombstone(phrase.id)],
      recordings: [createTombstone(recording.id)],
    })

    const rows = await context.database.dataSource.query(
      'SELECT label, text, title, sha256 FROM phrase, recording'
    )
    expect(rows).toEqual([
      { label: null, text: null, title: null, sha256: null },
    ])
  })

  it.each([
    { text: `'); DROP TABLE phrase; -- "$1" \\u0000` },
    { text: ' Ça va ?\r\n\t👩🏽‍⚕️ مرحبا e\u0301 ' },
    { text: 'null', label: '' },
    { sortIndex: 2 ** 31 - 1 },
    { createdAt: '0001-01-01T00:00:00.000Z' },
    { updatedAt: '9999-12-31T23:59:59.999Z' },
  ])('preserves %j', async (overrides) => {
    const phrases = [createPhrase(overrides)]

    await context.client.pushChanges({ phrases })

    expect((await context.client.pullPage()).phrases).toEqual(phrases)
  })

  it('treats an upper-case id as the same record', async () => {
    const stored = createPhrase({ updatedAt: LATER })
    await context.client.pushChanges({ phrases: [stored] })

    const response = await context.client.pushChanges({
      phrases: [createPhrase({ id: stored.id.toUpperCase() })],
    })

    expect(response.body.conflicts.phrases).toEqual([stored])
  })

  it('accepts the largest valid batch', async () => {
    const escapedCharacter = '\u0001'
    const phrases = Array.from({ length: 500 }, () =>
      createPhrase({
        label: escapedCharacter.repeat(80),
        text: escapedCharacter.repeat(2000),
        voiceId: escapedCharacter.repeat(256),
      })
    )

    const response = await context.client.pushChanges({ phrases })

    expect(response.status).toBe(200)
  })
})
