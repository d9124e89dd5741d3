import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { readPackageCredit } from './readPackageCredit'

let packageDirectory

beforeEach(() => {
  packageDirectory = mkdtempSync(path.join(tmpdir(), 'sayline-package-'))
})
afterEach(() => rmSync(packageDirectory, { recursive: true }))

function writeManifest(fields) {
  writeFileSync(
    path.join(packageDirectory, 'package.json'),
    JSON.stringify({ name: 'example', ...fields })
  )
}

it('reads the license file of the package', () => {
  writeManifest({ license: 'MIT' })
  writeFileSync(path.join(packageDirectory, 'LICENSE.md'), 'Terms')

  expect(readPackageCredit(packageDirectory)).toEqual({
    name: 'example',
    license: 'MIT',
    text: 'Terms',
  })
})

it.each(['MIT', 'ISC', 'BSD-3-Clause'])(
  'uses the %s template without its placeholder notice when there is no file',
  (license) => {
    writeManifest({ license })

    const { text } = readPackageCredit(packageDirectory)

    expect(text).toContain('"AS IS"')
    expect(text.match(/^Copyright.*/gm)).toEqual([
      'Copyright the authors of example',
    ])
  }
)

it('rejects a package that declares no license', () => {
  writeManifest({})

  expect(() => readPackageCredit(packageDirectory)).toThrow(
    'Package example declares no license'
  )
})
