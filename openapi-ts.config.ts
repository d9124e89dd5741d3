import { defineConfig } from '@hey-api/openapi-ts'

// Types and schemas only: requests go through the app's `HttpTransport`.
export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', requests: false, responses: false },
  ],
})
