export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>
  /** Applied in call order. Rejects with a `StorageFullError` on a full disk. */
  setItem: (key: string, value: string) => Promise<void>
  getAllKeys: () => Promise<string[]>
}
