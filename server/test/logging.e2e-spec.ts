import { describe, expect, it, onTestFinished } from 'vitest'
import { createPhrase } from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()
const phrases = [createPhrase({ text: 'secret' })]

describe('the log', () => {
  it('describes a request without its headers, address or content', async () => {
    const replica = await context.startReplica()

    await replica.client.pushChanges({ phrases })

    await expect.poll(replica.readLog).toContain('request completed')
    const lines = (await replica.readLog()).trim().split('\n')
    expect(JSON.parse(lines[lines.length - 1])).toEqual({
      level: 30,
      time: expect.any(Number),
      pid: expect.any(Number),
      hostname: expect.any(String),
      req: { id: 1, method: 'POST' },
      res: { route: '/sync', statusCode: 200 },
      responseTime: expect.any(Number),
      msg: 'request completed',
    })
  })

  it('has the SQLSTATE of a database error, but not the text that the error quotes', async () => {
    const { dataSource } = context.database
    const replica = await context.startReplica()
    await dataSource.query(
      'ALTER TABLE phrase ADD CONSTRAINT failing_cast CHECK (text::integer > 0)'
    )
    onTestFinished(() =>
      dataSource.query('ALTER TABLE phrase DROP CONSTRAINT failing_cast')
    )

    await replica.client.pushChanges({ phrases }).expect(500)

    await expect.poll(replica.readLog).toContain('"errorCode":"internal_error"')
    expect(await replica.readLog()).toContain('"code":"22P02"')
    expect(await replica.readLog()).not.toContain('secret')
  })
})
