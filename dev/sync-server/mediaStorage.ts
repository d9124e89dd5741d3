import type { ServerAccount, ServerLimits } from './ServerAccount'
import { ServerError } from './ServerError'

export function storeMedia(
  { media }: ServerAccount,
  id: string,
  bytes: Uint8Array<ArrayBuffer>,
  limits: ServerLimits
): void {
  if (bytes.length === 0) throw new ServerError(400, 'invalid_request')
  if (bytes.length > limits.maxMediaBytes)
    throw new ServerError(413, 'media_too_large')

  const otherByteCount = [...media]
    .filter(([otherId]) => otherId !== id)
    .reduce((total, [, otherBytes]) => total + otherBytes.length, 0)
  if (otherByteCount + bytes.length > limits.maxAccountMediaBytes) {
    throw new ServerError(413, 'storage_limit_exceeded')
  }
  media.set(id, bytes)
}

export function readMedia(
  account: ServerAccount | undefined,
  id: string
): Uint8Array<ArrayBuffer> {
  const bytes = account?.media.get(id)
  if (!bytes) throw new ServerError(404, 'media_not_found')
  return bytes
}
