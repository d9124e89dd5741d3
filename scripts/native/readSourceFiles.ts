import { readdirSync, readFileSync } from 'node:fs'
import { extname, join } from 'node:path'

export interface SourceFile {
  path: string
  text: string
}

export function readSourceFiles(
  directories: string[],
  extensions: string[]
): SourceFile[] {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { encoding: 'utf8', recursive: true }).map(
        (relativePath) => join(directory, relativePath)
      )
    )
    .filter((path) => extensions.includes(extname(path)))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }))
}
