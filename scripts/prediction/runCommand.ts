import path from 'node:path'

/**
 * Runs a command whose arguments are paths. A failure prints its message and sets exit code 1.
 * npm runs scripts in the project root, so paths are resolved against the caller's directory.
 */
export async function runCommand(
  usage: string,
  command: (...paths: string[]) => Promise<void> | void
): Promise<void> {
  const paths = process.argv
    .slice(2)
    .map((argument) => path.resolve(process.env.INIT_CWD ?? '', argument))
  try {
    if (paths.length !== command.length) {
      throw new Error(`Usage: ${usage}`)
    }
    await command(...paths)
  } catch (error) {
    console.error(error instanceof Error ? error.message : error)
    process.exitCode = 1
  }
}
