export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>
  /** Writes are applied in call order. */
  setItem: (key: string, value: string) => Promise<void>
  getAllKeys: () => Promise<string[]>
}
