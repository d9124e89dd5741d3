import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { createSpdxCredit } from './createSpdxCredit'
import type { Credit } from './Credit'

const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i

interface PackageManifest {
  name: string
  license?: string
  /** The deprecated form of `license`. */
  licenses?: { type: string }[]
}

export function readPackageCredit(packageDirectory: string): Credit {
  const readText = (fileName: string): string =>
    readFileSync(path.join(packageDirectory, fileName), 'utf8')
  const manifest = JSON.parse(readText('package.json')) as PackageManifest
  const { name, license = manifest.licenses?.[0]?.type } = manifest
  if (!license) throw new Error(`Package ${name} declares no license`)

  const fileNames = readdirSync(packageDirectory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .sort()
  return fileNames.length > 0
    ? { name, license, text: fileNames.map(readText).join('\n\n') }
    : createSpdxCredit(name, license, `Copyright the authors of ${name}`)
}
