import { loadFileSystem } from './loadFileSystem'

const MIN_FREE_BYTES = 1024 * 1024

/** Android's message, then the codes of iOS for the same condition. */
const NO_SPACE_ERROR = /ENOSPC|ENSCOCOAERRORDOMAIN640\b|ENSPOSIXERRORDOMAIN28\b/

/** Tells whether a failed write was caused by a full disk. Never rejects. */
export async function isStorageFull(error: unknown): Promise<boolean> {
  const { code, message } = error as { code?: string; message?: string }
  if (NO_SPACE_ERROR.test(`${code} ${message}`)) return true
  // Several iOS writes report every failure as ENOENT or as localized text.
  try {
    const { freeSpace } = await loadFileSystem().getFSInfo()
    return freeSpace < MIN_FREE_BYTES
  } catch {
    return false
  }
}
