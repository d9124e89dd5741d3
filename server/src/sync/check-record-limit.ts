import { ApiException } from '../errors/api.exception.js'
import type { Resolution } from './resolve-conflicts.js'

/**
 * Returns the account's record count after a push, or throws with the ids of the additions
 * that do not fit. Edits and tombstones pass even when the account is over `maxCount`.
 */
export function checkRecordLimit(
  storedCount: number,
  resolutions: Resolution<unknown>[],
  maxCount: number
): number {
  const addedIds = resolutions.flatMap((resolution) => resolution.addedIds)
  const removedIds = resolutions.flatMap((resolution) => resolution.removedIds)
  const recordCount = storedCount + addedIds.length - removedIds.length
  const excessCount = recordCount - maxCount
  if (excessCount > 0 && addedIds.length > 0) {
    throw new ApiException(
      'record_limit_exceeded',
      `Record count ${recordCount} exceeds MAX_ACCOUNT_RECORDS (${maxCount})`,
      { recordIds: addedIds.slice(-excessCount) }
    )
  }
  return recordCount
}
