import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { readLines } from './readLines'

const directory = mkdtempSync(path.join(tmpdir(), 'read-lines-'))

afterAll(() => rmSync(directory, { recursive: true }))

it('ignores a BOM, CRLF and blank lines', () => {
  const filePath = path.join(directory, 'windows.txt')
  writeFileSync(filePath, '\ufeffFirst\r\n\r\n  \r\nSecond\r\n')

  expect(readLines(filePath)).toEqual(['First', 'Second'])
})

it('names a missing file', () => {
  const filePath = path.join(directory, 'missing.txt')

  expect(() => readLines(filePath)).toThrow(`File not found: ${filePath}`)
})
