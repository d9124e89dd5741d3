// Builds the release bundle of each platform with Metro, compiles it with
// hermesc, and fails if it contains development code.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const PLATFORMS = ['ios', 'android']
const OUTPUT_DIRECTORY = 'build/bundles'
const DEVELOPMENT_SOURCE = /^(dev|e2e|bench|screenshots)\/|^src\/.*\.test\./
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'

function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    platform,
    dev: 'false',
    // As in the native builds, which leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  }
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`
  )
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    stdio: 'inherit',
  })
}

function findDevelopmentSources(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[]
  }
  return sources
    .map((source) => path.relative('.', source))
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' }
  )
}

function checkBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`
  buildBundle(platform, bundlePath)

  const developmentSources = findDevelopmentSources(bundlePath)
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`
    )
  }

  compileBytecode(bundlePath, bytecodePath)
  console.log(`${platform}: ${statSync(bytecodePath).size} bytes of bytecode`)
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
PLATFORMS.forEach(checkBundle)
