import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { PROJECT_ROOT } from './createBaseConfig'

const SERVER_ROOT = path.join(PROJECT_ROOT, 'server')

interface RealServer {
  url: string
  /** Stops the process and drops its database. */
  stopServer: () => Promise<void>
}

/** The part of server/test/support in use here. The app does not compile against it. */
interface ServerTestSupport {
  createTemporaryDatabase: () => Promise<{
    url: string
    dropDatabase: () => Promise<void>
  }>
  startServerProcess: (
    entryPath: string,
    environment: Record<string, string>
  ) => Promise<{ url: string; stopProcess: (signal: string) => Promise<void> }>
}

/** Uses its own directory, because `npm run dev` may be running from server/dist. */
async function compileServer(
  outputDirectory: string
): Promise<ServerTestSupport> {
  const compilerPath = path.join(SERVER_ROOT, 'node_modules/typescript/bin/tsc')
  await promisify(execFile)(
    process.execPath,
    [compilerPath, '--noCheck', '--outDir', outputDirectory],
    {
      cwd: SERVER_ROOT,
    }
  )
  const importSupport = (name: string): Promise<ServerTestSupport> =>
    import(
      pathToFileURL(path.join(outputDirectory, `test/support/${name}.js`)).href
    ) as Promise<ServerTestSupport>
  return {
    ...(await importSupport('temporary-database')),
    ...(await importSupport('server-process')),
  }
}

/** Runs the server on a temporary database of the PostgreSQL that DATABASE_URL names. */
export async function startRealServer(
  port: number,
  environment: Record<string, string>
): Promise<RealServer> {
  const environmentPath = path.join(SERVER_ROOT, '.env')
  if (existsSync(environmentPath)) process.loadEnvFile(environmentPath)

  const outputDirectory = path.join(SERVER_ROOT, `build/e2e-${port}`)
  const support = await compileServer(outputDirectory)
  const database = await support.createTemporaryDatabase()
  const serverProcess = await support
    .startServerProcess(path.join(outputDirectory, 'src/main.js'), {
      ...environment,
      DATABASE_URL: database.url,
      PORT: String(port),
    })
    .catch(async (error: unknown) => {
      await database.dropDatabase()
      throw error
    })

  return {
    url: serverProcess.url,
    stopServer: async () => {
      await serverProcess.stopProcess('SIGTERM')
      await database.dropDatabase()
      await rm(outputDirectory, { recursive: true })
    },
  }
}
