function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Operation aborted by its signal')
}

/**
 * For an operation that cannot be interrupted. After an abort it does not start,
 * and the result of one in progress is replaced by a rejection.
 */
export async function runUnlessAborted<Result>(
  signal: AbortSignal,
  operation: () => Promise<Result>
): Promise<Result> {
  assertNotAborted(signal)
  const result = await operation()
  assertNotAborted(signal)
  return result
}
