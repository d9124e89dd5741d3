/** Returns one `?` per value. SQLite binds at most 999 in a statement. */
export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join()
}
