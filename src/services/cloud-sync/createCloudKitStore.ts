import NativeCloudStorage from '@modules/specs/NativeCloudStorage'
import type { CloudDocumentStore } from './CloudDocumentStore'
import { runCloudRequest } from './runCloudRequest'

export function createCloudKitStore(containerId: string): CloudDocumentStore {
  function writeRecord(
    name: string,
    content: string,
    { shouldOverwrite }: { shouldOverwrite: boolean }
  ): Promise<void> {
    return runCloudRequest(() =>
      NativeCloudStorage.writeRecord(
        containerId,
        name,
        content,
        shouldOverwrite
      )
    )
  }

  return {
    requestAccess: () =>
      runCloudRequest(() => NativeCloudStorage.verifyAccount(containerId)),
    readDocument: (name) =>
      runCloudRequest(() => NativeCloudStorage.readRecord(containerId, name)),
    createDocument: (name, content) =>
      writeRecord(name, content, { shouldOverwrite: false }),
    writeDocument: (name, content) =>
      writeRecord(name, content, { shouldOverwrite: true }),
  }
}
