import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'build/licenses'
const PLATFORMS = ['android', 'ios']
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/

function listBundledFiles(platform: string): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`)
  const sourceMapPath = `${bundlePath}.map`
  execFileSync('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])
  const sourceMap = readFileSync(sourceMapPath, 'utf8')
  return (JSON.parse(sourceMap) as { sources: string[] }).sources
}

export function getPackageDirectories(filePaths: string[]): string[] {
  const directories = filePaths.flatMap(
    (filePath) => PACKAGE_DIRECTORY.exec(filePath)?.[0] ?? []
  )
  return [...new Set(directories)].sort()
}

/**
 * Returns the directory of each package with a module in a release bundle. The
 * dependency tree is no substitute: runtime packages also depend on build tools.
 */
export function findBundledPackages(): string[] {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  return getPackageDirectories(PLATFORMS.flatMap(listBundledFiles))
}
