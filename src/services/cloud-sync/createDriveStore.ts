import { v4 as createUuid } from 'uuid'
import { z } from 'zod'
import NativeCloudStorage from '@modules/specs/NativeCloudStorage'
import type { CloudDocumentStore } from './CloudDocumentStore'
import { CloudSyncError } from './CloudSync'
import { sendDriveRequest } from './sendDriveRequest'

const APP_DATA_SPACE = 'appDataFolder'
const TEXT_CONTENT_TYPE = 'text/plain; charset=UTF-8'

const fileSchema = z.object({ id: z.string(), createdTime: z.iso.datetime() })
const fileListSchema = z.object({ files: z.array(fileSchema) })

type DriveFile = z.infer<typeof fileSchema>

/**
 * Drive allows several files with one name and has no conditional create. So
 * that devices agree, all of them read and write only the oldest of those files.
 */
export function createDriveStore(): CloudDocumentStore {
  return {
    requestAccess: async () => {
      await NativeCloudStorage.getAccessToken(true)
    },
    readDocument,
    createDocument,
    writeDocument,
  }
}

async function readDocument(name: string): Promise<string | null> {
  const fileId = await findOldestFileId(name)
  if (fileId === null) return null
  return sendDriveRequest({
    method: 'GET',
    path: `/drive/v3/files/${fileId}?alt=media`,
  })
}

async function createDocument(name: string, content: string): Promise<void> {
  const boundary = createUuid()
  const bodyLines = [
    `--${boundary}`,
    'Content-Type: application/json; charset=UTF-8',
    '',
    JSON.stringify({ name, parents: [APP_DATA_SPACE] }),
    `--${boundary}`,
    `Content-Type: ${TEXT_CONTENT_TYPE}`,
    '',
    content,
    `--${boundary}--`,
  ]
  await sendDriveRequest({
    method: 'POST',
    path: '/upload/drive/v3/files?uploadType=multipart',
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: bodyLines.join('\r\n'),
  })
}

async function writeDocument(name: string, content: string): Promise<void> {
  let fileId = await findOldestFileId(name)
  if (fileId === null) {
    await createDocument(name, content)
    // Another device may have created an older file in the meantime.
    fileId = await findOldestFileId(name)
  }
  if (fileId === null) throw new CloudSyncError('unavailable')

  await sendDriveRequest({
    method: 'PATCH',
    path: `/upload/drive/v3/files/${fileId}?uploadType=media`,
    headers: { 'Content-Type': TEXT_CONTENT_TYPE },
    body: content,
  })
}

async function findOldestFileId(name: string): Promise<string | null> {
  const query = new URLSearchParams({
    spaces: APP_DATA_SPACE,
    q: `name='${name}'`,
    fields: 'files(id,createdTime)',
  })
  const body = await sendDriveRequest({
    method: 'GET',
    path: `/drive/v3/files?${query.toString()}`,
  })
  const { files } = fileListSchema.parse(JSON.parse(body))
  return files.sort(compareByAge)[0]?.id ?? null
}

/** Breaks a tie by code unit, because `localeCompare` differs between devices. */
function compareByAge(first: DriveFile, second: DriveFile): number {
  const differenceMs =
    Date.parse(first.createdTime) - Date.parse(second.createdTime)
  if (differenceMs !== 0) return differenceMs
  return first.id < second.id ? -1 : 1
}
