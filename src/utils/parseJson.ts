import type { ZodType } from 'zod'

/** Returns null when `json` is absent, malformed or rejected by `schema`. */
export function parseJson<Value>(
  json: string | null,
  schema: ZodType<Value>
): Value | null {
  if (json === null) return null
  try {
    return schema.parse(JSON.parse(json))
  } catch {
    return null
  }
}
