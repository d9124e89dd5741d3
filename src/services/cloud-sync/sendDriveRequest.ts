import { z } from 'zod'
import { parseJson } from '@/utils/parseJson'
import NativeCloudStorage from '@modules/specs/NativeCloudStorage'
import { type CloudFailure, CloudSyncError } from './CloudSync'
import { runCloudRequest } from './runCloudRequest'

const DRIVE_ORIGIN = 'https://www.googleapis.com'

const FAILURES_BY_REASON: Record<string, CloudFailure> = {
  authError: 'consentRequired',
  insufficientPermissions: 'consentRequired',
  insufficientScopes: 'consentRequired',
  storageQuotaExceeded: 'quotaExceeded',
}

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
})

interface DriveRequest {
  method: 'GET' | 'POST' | 'PATCH'
  /** Path and query. */
  path: string
  headers?: Record<string, string>
  body?: string
}

interface DriveResponse {
  status: number
  body: string
}

/** Resolves with the body of a successful response. Never shows a prompt. */
export async function sendDriveRequest(request: DriveRequest): Promise<string> {
  let response = await sendWithAccessToken(request)
  if (response.status === 401) response = await sendWithAccessToken(request)
  if (response.status !== 200) throw new CloudSyncError(getFailure(response))
  return response.body
}

async function sendWithAccessToken(
  request: DriveRequest
): Promise<DriveResponse> {
  const accessToken = await runCloudRequest(() =>
    NativeCloudStorage.getAccessToken(false)
  )
  const response = await runCloudRequest(async (signal) => {
    const fetchResponse = await fetch(`${DRIVE_ORIGIN}${request.path}`, {
      method: request.method,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
      body: request.body,
      signal,
    })
    return { status: fetchResponse.status, body: await fetchResponse.text() }
  })
  // Google Play services returns an expired or revoked token until it is cleared.
  if (response.status === 401) {
    await runCloudRequest(() =>
      NativeCloudStorage.clearAccessToken(accessToken)
    )
  }
  return response
}

function getFailure(response: DriveResponse): CloudFailure {
  const [error] = parseJson(response.body, errorBodySchema)?.error.errors ?? []
  return (error && FAILURES_BY_REASON[error.reason]) ?? 'unavailable'
}
