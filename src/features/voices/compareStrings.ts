/** Compares by code unit, which gives the same order in every locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}
