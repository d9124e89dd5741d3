/**
 * Returns the `updatedAt` of an edit. It is always later than the previous
 * value, so a device with a slow clock can still win a conflict.
 */
export function getNextTimestamp(previousTimestamp?: string): string {
  const minimumMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0
  return new Date(Math.max(Date.now(), minimumMs)).toISOString()
}
