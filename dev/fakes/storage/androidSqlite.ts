import type { SqlStatement, SqlValue } from '@/services/database/Database'

const MAX_PARAMETER_COUNT = 999

/** Syntax that sql.js accepts and that SQLite 3.9 on Android 7 does not. */
const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window functions': /\)\s*OVER\b/i,
  'aggregate FILTER': /\bFILTER\s*\(/i,
  'row values':
    /(\b(WHERE|AND|OR|NOT|SET|ON)|\()\s*\(\s*[\w.?]+\s*(,\s*[\w.?]+\s*)+\)\s*([<>=!]|IN\b)/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST and LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'RENAME and DROP COLUMN': /\b(RENAME|DROP)\s+COLUMN\b/i,
  'generated columns': /\bGENERATED\s+ALWAYS\b/i,
  'STRICT tables': /[),]\s*STRICT\b/i,
  'RIGHT and FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
  JSON1: /\bjsonb?(_\w+)?\s*\(|->/i,
  FTS5: /\bfts5\b/i,
  'newer built-in functions':
    /\b(iif|if|unixepoch|format|concat|concat_ws|string_agg|floor|ceil|pragma_\w+)\s*\(/i,
}

export function assertSupportedStatement({
  sql,
  parameters = [],
}: SqlStatement): void {
  const sqlWithoutLiterals = sql.replace(/'[^']*'/g, "''")
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(sqlWithoutLiterals)) {
      throw new Error(`SQLite 3.9 does not support ${feature}: ${sql}`)
    }
  }
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `Parameter count ${parameters.length} exceeds MAX_PARAMETER_COUNT (${MAX_PARAMETER_COUNT})`
    )
  }
}

/** Android keeps parameter types only in an INSERT, UPDATE or DELETE. */
export function getBoundParameters({
  sql,
  parameters = [],
}: SqlStatement): SqlValue[] {
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? parameters
    : parameters.map((value) => String(value ?? ''))
}
