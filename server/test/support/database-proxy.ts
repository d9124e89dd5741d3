import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'
import { pipeline } from 'node:stream'
import { onTestFinished } from 'vitest'

/** Forwards TCP to PostgreSQL until the test ends, and simulates outages. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl)
  const sockets = new Set<Socket>()
  let isAvailable = true

  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy()
      return
    }
    sockets.add(socket)
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () =>
      sockets.delete(socket)
    )
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`
  return {
    url: url.href,
    startOutage() {
      isAvailable = false
      sockets.forEach((socket) => socket.destroy())
    },
    endOutage() {
      isAvailable = true
    },
  }
}
