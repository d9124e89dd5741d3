import { v4 as createUuid, validate as isUuid } from 'uuid'
import { loadFileSystem } from '@/services/file-storage/loadFileSystem'
import NativeAppDirectories from '@modules/specs/NativeAppDirectories'

/** Creates the id when its file is absent or was only partly written. */
export async function loadInstallId(): Promise<string> {
  const fileSystem = loadFileSystem()
  const path = `${NativeAppDirectories.getNoBackupDirectory()}/install-id`
  if (await fileSystem.exists(path)) {
    const storedId = await fileSystem.readFile(path, 'ascii')
    if (isUuid(storedId)) return storedId
  }
  const installId = createUuid()
  await fileSystem.writeFile(path, installId, 'ascii')
  return installId
}
