import { readFileSync, statSync } from 'node:fs'

/** Returns the trimmed, non-blank lines of a UTF-8 file. Trimming also removes a BOM. */
export function readLines(filePath: string): string[] {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`File not found: ${filePath}`)
  }
  return readFileSync(filePath, 'utf8')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
}
