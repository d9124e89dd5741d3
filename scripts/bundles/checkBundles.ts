import { execFileSync } from 'node:child_process'
import { statSync } from 'node:fs'
import path from 'node:path'
import { buildReleaseBundles, type ReleaseBundle } from './buildReleaseBundles'

const DEVELOPMENT_SOURCE = /^(dev|e2e|bench|screenshots)\/|^src\/.*\.test\./
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`
const HERMESC_RELEASE_FLAGS = ['-emit-binary', '-O', '-w', '-output-source-map']

function assertNoDevelopmentCode({
  platform,
  sourcePaths,
}: ReleaseBundle): void {
  const developmentSources = sourcePaths
    .map((sourcePath) => path.relative('.', sourcePath))
    .filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath))
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`
    )
  }
}

function compileBytecode({ platform, bundlePath }: ReleaseBundle): void {
  const bytecodePath = `${bundlePath}.hbc`
  execFileSync(HERMESC_PATH, [
    ...HERMESC_RELEASE_FLAGS,
    `-out=${bytecodePath}`,
    bundlePath,
  ])
  console.log(`${platform}: ${statSync(bytecodePath).size} bytes of bytecode`)
}

for (const bundle of buildReleaseBundles()) {
  assertNoDevelopmentCode(bundle)
  compileBytecode(bundle)
}
