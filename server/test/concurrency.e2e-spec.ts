import { describe, expect, it } from 'vitest'
import { createPhrase } from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'
import { startWriteLoad } from './support/write-load.js'

const context = setUpTestApp()

describe('concurrent requests', () => {
  it('let a polling reader miss nothing from 8 writers on 2 replicas', async () => {
    const replica = await context.startReplica()
    const pulledIds: string[] = []
    let cursor: string | undefined
    async function pullNewIds() {
      const result = await context.client.pullAllIds(cursor)
      pulledIds.push(...result.ids)
      cursor = result.cursor
    }

    const load = startWriteLoad([context.client, replica.client])
    while (load.acknowledgedIds.length < 1000) {
      await pullNewIds()
    }
    await load.stopWriters()
    await pullNewIds()

    expect(load.findMissingIds(pulledIds)).toEqual([])
    expect(load.errorCodes).toEqual(new Set())
  })

  it('create one account for one sync key', async () => {
    const pages = await Promise.all(
      Array.from({ length: 8 }, () => context.client.pullPage())
    )

    expect(new Set(pages.map(({ syncAccountId }) => syncAccountId)).size).toBe(
      1
    )
  })

  it('leave the latest edit of a record', async () => {
    const phrase = createPhrase()
    const edits = [3, 7, 1, 5, 0, 6, 2, 4].map((second) => ({
      ...phrase,
      text: `Edit ${second}`,
      updatedAt: `2026-03-01T10:00:0${second}.000Z`,
    }))

    await Promise.all(
      edits.map((edit) => context.client.pushChanges({ phrases: [edit] }))
    )

    expect((await context.client.pullPage()).phrases).toMatchObject([
      { text: 'Edit 7' },
    ])
  })
})
