export type ImportFailure =
  | { reason: 'tooLarge'; sizeBytes: number }
  | { reason: 'tooLong'; durationSec: number }
  | {
      reason:
        | 'pickerFailed'
        | 'copyFailed'
        | 'unsupportedFormat'
        | 'unreadable'
        | 'empty'
        | 'limitExceeded'
        | 'storageFull'
        | 'saveFailed'
    }

export class ImportError extends Error {
  readonly failure: ImportFailure

  constructor(failure: ImportFailure) {
    super(`Import failed: reason=${failure.reason}`)
    this.name = 'ImportError'
    this.failure = failure
  }
}
