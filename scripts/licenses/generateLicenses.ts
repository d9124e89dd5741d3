import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { CORPUS_CREDITS } from './corpusCredits'
import { createCatalog } from './createCatalog'
import { DESIGN_CREDITS } from './designCredits'
import { findBundledPackages } from './findBundledPackages'
import { NATIVE_CREDITS } from './nativeCredits'
import { readPackageCredit } from './readPackageCredit'

const OUTPUT_PATH = 'src/assets/licenses.json'

const catalog = createCatalog([
  ['design', DESIGN_CREDITS],
  ['corpora', CORPUS_CREDITS],
  ['native', NATIVE_CREDITS],
  ['packages', findBundledPackages().map(readPackageCredit)],
])
writeFileSync(OUTPUT_PATH, JSON.stringify(catalog))
execFileSync('npx', ['prettier', '--write', OUTPUT_PATH])
console.log(`Wrote ${catalog.entries.length} entries to ${OUTPUT_PATH}`)
