import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, open, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'

export const RAISED_RATE_LIMITS = {
  INSTALL_REQUESTS_PER_MINUTE: '1000000',
  ADDRESS_REQUESTS_PER_MINUTE: '1000000',
}

export interface ServerProcess {
  url: string
  readLog: () => Promise<string>
  /** Sends the signal and waits for the exit. Does nothing after the exit. */
  stopProcess(signal: NodeJS.Signals): Promise<void>
}

/** Runs a compiled entry point on a free loopback port. */
export async function startServerProcess(
  entryPath: string,
  environment: NodeJS.ProcessEnv
): Promise<ServerProcess> {
  const logDirectory = await mkdtemp(join(tmpdir(), 'sayline-server-'))
  const logPath = join(logDirectory, 'server.log')
  const logFile = await open(logPath, 'a')
  const child = spawn(process.execPath, [entryPath], {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...RAISED_RATE_LIMITS,
      ...environment,
    },
    stdio: ['ignore', logFile.fd, logFile.fd],
  })
  const exitEvent = once(child, 'exit')
  await logFile.close()

  return {
    url: await waitForUrl(child, logPath),
    readLog: () => readFile(logPath, 'utf8'),
    async stopProcess(signal) {
      child.kill(signal)
      await exitEvent
      await rm(logDirectory, { recursive: true, force: true })
    },
  }
}

async function waitForUrl(
  child: ChildProcess,
  logPath: string
): Promise<string> {
  while (child.exitCode === null && child.signalCode === null) {
    const match = /Listening on ([^"]+)"/.exec(await readFile(logPath, 'utf8'))
    if (match) {
      return match[1]
    }
    await setTimeout(50)
  }
  throw new Error(
    `Server exited during startup: ${await readFile(logPath, 'utf8')}`
  )
}
