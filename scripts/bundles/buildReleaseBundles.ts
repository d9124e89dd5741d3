import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync } from 'node:fs'

const PLATFORMS = ['ios', 'android']
const OUTPUT_DIRECTORY = 'build/bundles'

export interface ReleaseBundle {
  platform: string
  bundlePath: string
  /** The absolute path of each module in the bundle. */
  sourcePaths: string[]
}

function buildReleaseBundle(platform: string): ReleaseBundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`
  const sourceMapPath = `${bundlePath}.map`
  execFileSync('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[]
  }
  return { platform, bundlePath, sourcePaths: sourceMap.sources }
}

export function buildReleaseBundles(): ReleaseBundle[] {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  return PLATFORMS.map(buildReleaseBundle)
}
