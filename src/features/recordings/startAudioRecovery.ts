import type { Library } from '@/features/library/createLibrary'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { Drafts } from './createDrafts'
import { reconcileAudioFiles } from './reconcileAudioFiles'
import type { RecordingsDependencies } from './RecordingsDependencies'

/** Calls `listener` when the library has loaded, which may follow a Retry. */
function subscribeToReady(library: Library, listener: () => void): Unsubscribe {
  if (library.store.getState().status === 'ready') listener()
  return library.store.subscribe(({ status }, previousState) => {
    if (status === 'ready' && previousState.status !== 'ready') listener()
  })
}

/**
 * Repairs, in the background, what a killed process or a restored backup left.
 * Nothing is deleted until the database has opened, and a step that fails runs
 * again at the next launch.
 */
export function startAudioRecovery(
  dependencies: RecordingsDependencies,
  drafts: Drafts
): Unsubscribe {
  const { appLifecycle, fileStorage } = dependencies.services
  // Listed now, before an import or a download of this launch can add a file.
  const temporaryPaths = fileStorage.listFiles('temporary').catch(() => [])

  async function deleteTemporaryFiles(): Promise<void> {
    const paths = await temporaryPaths
    await Promise.all(paths.map((path) => fileStorage.deleteFile(path)))
  }

  void drafts.recoverDrafts()
  return combineSubscriptions(
    // After a stop that failed on a full disk, the user leaves to free space.
    appLifecycle.subscribeToForeground(() => void drafts.recoverDrafts()),
    subscribeToReady(dependencies.library, () => {
      void Promise.allSettled([
        deleteTemporaryFiles(),
        reconcileAudioFiles(dependencies).then(drafts.addFiles),
      ])
    })
  )
}
