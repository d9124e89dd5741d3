import { findSyntaxErrors } from './findSyntaxErrors'

it.each([
  ['Valid.swift', 'func getCount() -> Int { return 1 }\n'],
  ['Valid.kt', 'fun getCount(): Int = 1\n'],
])('accepts %s', (path, text) => {
  expect(findSyntaxErrors({ path, text })).toEqual([])
})

it.each([
  ['MissingParenthesis.swift', 'func getCount( -> Int { return 1 }\n'],
  ['MissingBrace.swift', 'class Counter {\n  func reset() {\n}\n'],
  ['MissingParenthesis.kt', 'fun getCount(: Int = 1\n'],
  ['MissingBrace.kt', 'class Counter {\n  fun reset() {\n}\n'],
])('reports the syntax error in %s', (path, text) => {
  expect(findSyntaxErrors({ path, text })).toContainEqual(
    expect.stringContaining(`${path}:`)
  )
})
