/** A write to a file or database failed because the disk is full. */
export class StorageFullError extends Error {
  constructor() {
    super('Write failed: no space left on device')
    this.name = 'StorageFullError'
  }
}
