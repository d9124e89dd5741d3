import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { describe, expect, it } from 'vitest'
import { startDatabaseProxy } from './support/database-proxy.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()

async function runEntryPoint(
  entryPath: string,
  environment: NodeJS.ProcessEnv
) {
  const { code, stdout, stderr } = await promisify(execFile)(
    process.execPath,
    [entryPath],
    {
      env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    }
  ).catch((error) => error)
  return { exitCode: code, lines: `${stdout}${stderr}`.trim().split('\n') }
}

describe.each(['dist/main.js', 'dist/cli/run-migrations.js'])(
  '%s',
  (entryPath) => {
    const expectedResult = {
      exitCode: 1,
      lines: [expect.stringMatching(/^Set DATABASE_URL /)],
    }

    it('prints one line when DATABASE_URL is invalid', async () => {
      expect(
        await runEntryPoint(entryPath, { DATABASE_URL: 'sayline' })
      ).toEqual(expectedResult)
    })

    it('prints one line when the database is unreachable', async () => {
      const proxy = await startDatabaseProxy(context.database.url)
      proxy.startOutage()

      expect(
        await runEntryPoint(entryPath, { DATABASE_URL: proxy.url })
      ).toEqual(expectedResult)
    })
  }
)

describe('the server', () => {
  it('names PORT when the port is in use', async () => {
    const result = await runEntryPoint('dist/main.js', {
      DATABASE_URL: context.database.url,
      PORT: new URL(context.client.url).port,
      LOG_LEVEL: 'silent',
    })

    expect(result).toEqual({
      exitCode: 1,
      lines: [expect.stringMatching(/PORT.*EADDRINUSE/)],
    })
  })

  it('refuses to start with pending migrations', async () => {
    const { dataSource, url } = context.database
    await dataSource.undoLastMigration()

    const result = await runEntryPoint('dist/main.js', { DATABASE_URL: url })
    await dataSource.runMigrations()

    expect(result).toEqual({
      exitCode: 1,
      lines: [expect.stringContaining('migration:run')],
    })
  })
})

describe('migration:run', () => {
  it('applies the pending migrations', async () => {
    const { dataSource, url } = context.database
    await dataSource.undoLastMigration()

    await runEntryPoint('dist/cli/run-migrations.js', { DATABASE_URL: url })

    expect(await dataSource.showMigrations()).toBe(false)
  })
})
