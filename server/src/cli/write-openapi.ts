import { writeFile } from 'node:fs/promises'
import { createOpenApiDocument } from '../openapi/create-openapi-document.js'

const document = await createOpenApiDocument()
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`)
