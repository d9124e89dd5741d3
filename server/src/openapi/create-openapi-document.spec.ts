import { readFile } from 'node:fs/promises'
import { describe, expect, it } from 'vitest'
import { createOpenApiDocument } from './create-openapi-document.js'

describe('createOpenApiDocument', () => {
  it('matches openapi.json, which "npm run openapi" updates', async () => {
    const committedDocument = JSON.parse(await readFile('openapi.json', 'utf8'))

    expect(committedDocument).toEqual(await createOpenApiDocument())
  })
})
