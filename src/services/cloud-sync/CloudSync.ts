export type CloudFailure =
  'noAccount' | 'consentRequired' | 'quotaExceeded' | 'unavailable'

export class CloudSyncError extends Error {
  readonly failure: CloudFailure

  constructor(failure: CloudFailure) {
    super(`Platform cloud request failed with failure=${failure}`)
    this.name = 'CloudSyncError'
    this.failure = failure
  }
}

/**
 * The user's private area in iCloud or Google Drive. Every method rejects with
 * a `CloudSyncError`.
 */
export interface CloudSync {
  /** May show account selection and consent, so call it only from a tap. */
  requestAccess: () => Promise<void>
  /**
   * Returns the account's sync key, storing `candidateKey` if it has none.
   * Devices that call this concurrently end with the same key.
   */
  getOrCreateSyncKey: (candidateKey: string) => Promise<string>
  readSettingsDocument: () => Promise<string | null>
  /** Replaces the document; the last writer wins. */
  writeSettingsDocument: (settingsDocument: string) => Promise<void>
}
