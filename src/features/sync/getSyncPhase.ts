import type { SyncState } from './SyncState'

export type SyncPhase = 'off' | 'paused' | 'syncing' | 'incomplete' | 'synced'

/** `syncing` means that work remains, so a poll that finds nothing does not show. */
export function getSyncPhase(
  state: SyncState,
  downloadCount: number
): SyncPhase {
  if (!state.isEnabled) return 'off'
  if (state.pauseCause) return 'paused'
  if (state.pendingCount + downloadCount > 0 || state.isFirstCyclePending)
    return 'syncing'
  return state.itemFailures.size > 0 ? 'incomplete' : 'synced'
}
