import { validate as isUuid } from 'uuid'
import type { FetchFunction } from '@dev/fakes/createFetchTransport'
import { readMedia, storeMedia } from './mediaStorage'
import { parsePushRequest } from './parsePushRequest'
import { readPage } from './readPage'
import {
  createServerAccount,
  DEFAULT_LIMITS,
  type ServerAccount,
  type ServerLimits,
} from './ServerAccount'
import { ServerError } from './ServerError'
import { storeChanges } from './storeChanges'

/**
 * The sync API without PostgreSQL, rate limits or the tombstone limit.
 * e2e/syncContract.spec.ts runs the same tests against it and the real server.
 */
export interface InMemoryServer {
  fetch: FetchFunction
  /** By sync key. */
  readonly accounts: Map<string, ServerAccount>
}

function readSyncKey({ headers }: Request): string {
  const syncKey = /^Bearer ([0-9a-f]{64})$/i.exec(
    headers.get('Authorization') ?? ''
  )?.[1]
  if (!syncKey || !isUuid(headers.get('X-Install-Id'))) {
    throw new ServerError(401, 'unauthorized')
  }
  return syncKey
}

function assertExpectedAccount(
  { headers }: Request,
  account: ServerAccount | undefined
): void {
  const expectedId = headers.get('X-Sync-Account-Id')
  if (expectedId === null) return
  if (!isUuid(expectedId)) throw new ServerError(400, 'invalid_request')
  if (expectedId.toLowerCase() !== account?.id)
    throw new ServerError(409, 'account_deleted')
}

export function createInMemoryServer(
  limitOverrides: Partial<ServerLimits> = {}
): InMemoryServer {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides }
  const accounts = new Map<string, ServerAccount>()

  function findOrCreateAccount(request: Request): ServerAccount {
    const syncKey = readSyncKey(request)
    assertExpectedAccount(request, accounts.get(syncKey))
    const account = accounts.get(syncKey) ?? createServerAccount()
    accounts.set(syncKey, account)
    return account
  }

  async function routeRequest(request: Request): Promise<Response> {
    const syncKey = readSyncKey(request)
    const { pathname, searchParams } = new URL(request.url)
    const [, resource, id = ''] = pathname.split('/')
    if (resource === 'media' && !isUuid(id))
      throw new ServerError(400, 'invalid_request')

    switch (`${request.method} /${resource}`) {
      case 'GET /sync':
        return Response.json(
          readPage(findOrCreateAccount(request), searchParams.get('since'))
        )
      case 'POST /sync': {
        const changes = parsePushRequest(await request.text())
        const account = findOrCreateAccount(request)
        return Response.json(
          storeChanges(account, changes, limits.maxAccountRecords)
        )
      }
      case 'DELETE /sync':
        accounts.delete(syncKey)
        return new Response(null, { status: 204 })
      case 'PUT /media': {
        const bytes = new Uint8Array(await request.arrayBuffer())
        storeMedia(findOrCreateAccount(request), id, bytes, limits)
        return new Response(null, { status: 204 })
      }
      case 'GET /media':
      case 'HEAD /media':
        return new Response(readMedia(accounts.get(syncKey), id))
      default:
        throw new ServerError(404, 'route_not_found')
    }
  }

  return {
    accounts,
    fetch: async (url, init) => {
      const response = await routeRequest(new Request(url, init)).catch(
        (error: unknown) => {
          if (!(error instanceof ServerError)) throw error
          return Response.json(error.response, {
            status: error.response.statusCode,
          })
        }
      )
      return init.method === 'HEAD' ? new Response(null, response) : response
    },
  }
}
