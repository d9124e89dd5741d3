import { describe, expect, it } from 'vitest'
import { MAX_JSON_BYTES } from '../src/validation/json-body.interceptor.js'
import {
  createPhrase,
  createPhrases,
  createRecording,
  createRecordings,
} from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()

function pushBody(body: string, contentType = 'application/json') {
  return context.client
    .sendRequest('post', '/sync')
    .type(contentType)
    .send(body)
}

describe('POST /sync with an invalid record', () => {
  it.each([
    ['phrases', 'text', 'empty', ''],
    ['phrases', 'text', 'missing', undefined],
    ['phrases', 'text', '2001 UTF-16 code units', `${'😀'.repeat(1000)}a`],
    ['phrases', 'text', 'U+0000', '\u0000'],
    ['phrases', 'text', 'an unpaired surrogate', '\ud83d'],
    ['phrases', 'label', 'too long', 'a'.repeat(81)],
    ['phrases', 'voiceId', 'too long', 'a'.repeat(257)],
    ['phrases', 'category', 'unknown', 'other'],
    ['phrases', 'sortIndex', 'over 32 bits', 2 ** 31],
    ['phrases', 'sortIndex', 'fractional', 0.5],
    ['phrases', 'updatedAt', 'in the year 0000', '0000-01-01T00:00:00.000Z'],
    ['phrases', 'updatedAt', 'after 9999 in UTC', '9999-12-31T23:00:00-02:00'],
    ['phrases', 'updatedAt', 'not a timestamp', 'yesterday'],
    ['phrases', 'updatedAt', 'in microseconds', '2026-03-01T10:00:00.000001Z'],
    ['phrases', 'deleted', 'a number', 0],
    ['recordings', 'title', 'empty', ''],
    ['recordings', 'title', 'too long', 'a'.repeat(81)],
    ['recordings', 'durationSec', 'negative', -1],
    ['recordings', 'audioFormat', 'unknown', 'ogg'],
    ['recordings', 'sha256', 'too short', 'ab'],
  ])(
    'names the record and field when %s[0].%s is %s',
    async (listName, field, _description, value) => {
      const record = listName === 'phrases' ? createPhrase() : createRecording()

      const response = await context.client.pushChanges({
        [listName]: [{ ...record, [field]: value }],
      })

      expect(response.body).toEqual({
        statusCode: 400,
        code: 'invalid_record',
        message: expect.stringContaining(`${listName}[0].${field}: `),
        recordIds: [record.id],
      })
    }
  )

  it('names the limit that a field exceeds', async () => {
    const response = await context.client.pushChanges({
      phrases: [createPhrase({ text: 'a'.repeat(2001) })],
    })

    expect(response.body.message).toContain('2000')
  })

  it('lists every invalid record and no valid one', async () => {
    const invalidPhrases = Array.from({ length: 499 }, () =>
      createPhrase({ text: '' })
    )

    const response = await context.client.pushChanges({
      phrases: [createPhrase(), ...invalidPhrases],
    })

    expect(response.body.recordIds).toEqual(invalidPhrases.map(({ id }) => id))
  })

  it('stores none of the valid records in the batch', async () => {
    await context.client
      .pushChanges({ phrases: [createPhrase(), null] })
      .expect(400)

    expect(await context.database.countRows('phrase')).toBe(0)
  })

  it('rejects a duplicate id, in any letter case', async () => {
    const phrase = createPhrase()
    const duplicate = createPhrase({ id: phrase.id.toUpperCase() })

    const response = await context.client.pushChanges({
      phrases: [phrase, duplicate],
    })

    expect(response.body).toMatchObject({
      message: 'phrases[1].id: Duplicate id',
      recordIds: [duplicate.id],
    })
  })

  it('does not quote the values of the record', async () => {
    const phrase = {
      ...createPhrase(),
      id: 'secret',
      category: 'secret',
      text: 'secret\u0000',
    }

    const response = await context.client
      .pushChanges({ phrases: [phrase] })
      .expect(400)

    expect(response.text).not.toContain('secret')
  })
})

describe('POST /sync with a UTC offset', () => {
  it.each([
    '2026-03-01T10:00:00+00:00',
    '2026-03-01T15:30:00+05:30',
    '2026-03-02T09:00:00+23:00',
  ])('stores %s in UTC', async (updatedAt) => {
    await context.client
      .pushChanges({ phrases: [createPhrase({ updatedAt })] })
      .expect(200)

    expect((await context.client.pullPage()).phrases).toMatchObject([
      { updatedAt: '2026-03-01T10:00:00.000Z' },
    ])
  })
})

describe('POST /sync with an invalid body', () => {
  it.each([
    ['empty', ''],
    ['truncated', '{"phrases":['],
    ['an array', '[]'],
    ['missing a list', '{"phrases":[]}'],
    ['deeply nested', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('rejects a body that is %s', async (_description, body) => {
    const response = await pushBody(body)

    expect(response.body).toMatchObject({
      statusCode: 400,
      code: 'invalid_request',
    })
  })

  it('does not quote malformed JSON', async () => {
    const response = await pushBody('{"text": secret}').expect(400)

    expect(response.text).not.toContain('secret')
  })

  it('rejects another content type', async () => {
    const response = await pushBody(
      '{"phrases":[],"recordings":[]}',
      'text/plain'
    )

    expect(response.body).toMatchObject({
      statusCode: 415,
      code: 'unsupported_content_type',
    })
  })

  it('rejects more than 500 records in total', async () => {
    const response = await context.client.pushChanges({
      phrases: createPhrases(250),
      recordings: createRecordings(251),
    })

    expect(response.body).toEqual({
      statusCode: 413,
      code: 'request_too_large',
      message: 'Record count 501 exceeds MAX_BATCH_RECORDS (500)',
    })
  })

  it('rejects a body over MAX_JSON_BYTES', async () => {
    const response = await pushBody(' '.repeat(MAX_JSON_BYTES + 1))

    expect(response.body).toMatchObject({
      statusCode: 413,
      code: 'request_too_large',
    })
  })
})
