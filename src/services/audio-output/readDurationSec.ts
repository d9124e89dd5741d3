import { toFileUri } from '@/services/file-storage/storagePaths'
import { loadAudioApi } from './loadAudioApi'

/** Does not hold the audio in memory. Rejects when the file is unreadable. */
export async function readDurationSec(absolutePath: string): Promise<number> {
  return loadAudioApi().getAudioDuration(toFileUri(absolutePath))
}
