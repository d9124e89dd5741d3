import { beforeEach, describe, expect, it } from 'vitest'
import {
  createPhrase,
  createRecording,
  createTombstone,
  LATER,
  LATEST,
} from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'
import type { TestClient } from './support/test-client.js'

const context = setUpTestApp()

describe('another account', () => {
  const phrase = createPhrase({ updatedAt: LATER })
  const recording = createRecording({ updatedAt: LATER })
  const records = { phrases: [phrase], recordings: [recording] }
  const audio = Buffer.from('audio of the owner')
  let owner: TestClient
  let other: TestClient

  beforeEach(async () => {
    owner = context.client
    other = context.createClient()
    await owner.uploadMedia(recording.id, audio).expect(204)
    await owner.pushChanges(records).expect(200)
    await other.pullPage()
  })

  it('pulls only its own records', async () => {
    const phrases = [createPhrase()]
    await other.pushChanges({ phrases })

    expect(await other.pullPage()).toMatchObject({ phrases, recordings: [] })
  })

  it('gets its own page when both accounts poll at once', async () => {
    const clients = [owner, other, other, owner, other, owner]

    const pages = await Promise.all(clients.map((client) => client.pullPage()))

    expect(pages.map(({ phrases }) => phrases.length)).toEqual([
      1, 0, 0, 1, 0, 1,
    ])
  })

  it('cannot read records as conflicts', async () => {
    const response = await other.pushChanges({
      phrases: [createPhrase({ id: phrase.id })],
      recordings: [createRecording({ id: recording.id })],
    })

    expect(response.body.conflicts).toEqual({ phrases: [], recordings: [] })
  })

  it('gets only its own version of a shared id as a conflict', async () => {
    const phrases = [createPhrase({ id: phrase.id, text: 'Other' })]
    await other.pushChanges({ phrases })

    const response = await other.pushChanges({ phrases })

    expect(response.body.conflicts.phrases).toEqual(phrases)
  })

  it('cannot overwrite records', async () => {
    await other
      .pushChanges({
        phrases: [{ ...phrase, text: 'Other', updatedAt: LATEST }],
        recordings: [{ ...recording, title: 'Other', updatedAt: LATEST }],
      })
      .expect(200)

    expect(await owner.pullPage()).toMatchObject(records)
  })

  it('cannot download media', async () => {
    expect((await other.downloadMedia(recording.id)).status).toBe(404)
  })

  it('cannot detect media', async () => {
    expect((await other.checkMedia(recording.id)).status).toBe(404)
  })

  it('cannot overwrite media', async () => {
    await other.uploadMedia(recording.id, Buffer.from('other')).expect(204)

    expect(await owner.hasAudio(recording.id, audio)).toBe(true)
  })

  it('cannot erase media with a tombstone', async () => {
    await other
      .pushChanges({ recordings: [createTombstone(recording.id, LATEST)] })
      .expect(200)

    expect(await owner.hasAudio(recording.id, audio)).toBe(true)
  })

  it('deletes only itself', async () => {
    await other.deleteAccount().expect(204)

    expect(await owner.pullPage()).toMatchObject(records)
  })
})
