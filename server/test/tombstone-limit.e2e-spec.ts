import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import {
  createPhrase,
  createRecording,
  createTombstone,
} from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp({ MAX_ACCOUNT_TOMBSTONES: '2' })

function createTombstones(count: number) {
  return Array.from({ length: count }, () => createTombstone(randomUUID()))
}

describe.each([
  ['phrases', createPhrase],
  ['recordings', createRecording],
] as const)('%s over MAX_ACCOUNT_TOMBSTONES', (listName, createRecord) => {
  it('keeps the tombstones that were stored last', async () => {
    const tombstones = createTombstones(3)

    await context.client.pushChanges({ [listName]: tombstones }).expect(200)

    expect((await context.client.pullPage())[listName]).toEqual(
      tombstones.slice(1)
    )
  })

  it('keeps an older record', async () => {
    const record = createRecord()

    await context.client
      .pushChanges({ [listName]: [record, ...createTombstones(3)] })
      .expect(200)

    expect((await context.client.pullPage())[listName]).toContainEqual(record)
  })

  it('keeps the tombstones of another account', async () => {
    const otherClient = context.createClient()
    const tombstones = createTombstones(2)
    await otherClient.pushChanges({ [listName]: tombstones }).expect(200)

    await context.client
      .pushChanges({ [listName]: createTombstones(3) })
      .expect(200)

    expect((await otherClient.pullPage())[listName]).toEqual(tombstones)
  })
})
