/** A setup fault whose message tells the operator what to change. */
export class StartupError extends Error {}

/** Prints a StartupError as one line, without a stack trace. Rethrows any other error. */
export function reportStartupError(error: unknown): void {
  if (!(error instanceof StartupError)) {
    throw error
  }
  console.error(error.message)
  process.exitCode = 1
}
