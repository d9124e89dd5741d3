import { Readable } from 'node:stream'
import { describe, expect, it } from 'vitest'
import { splitIntoChunks } from './split-into-chunks.js'

describe('splitIntoChunks', () => {
  it.each([
    [[], []],
    [['a', 'b', 'c'], ['abc']],
    [['abcdefg'], ['abc', 'def', 'g']],
    [
      ['ab', 'cd', 'ef'],
      ['abc', 'def'],
    ],
  ])('regroups %j as %j', async (parts, expectedChunks) => {
    const source = Readable.from(parts.map((part) => Buffer.from(part)))
    const chunks = []

    for await (const chunk of splitIntoChunks(source, 3)) {
      chunks.push(chunk.toString())
    }

    expect(chunks).toEqual(expectedChunks)
  })
})
