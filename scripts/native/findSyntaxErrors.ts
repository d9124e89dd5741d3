import { extname } from 'node:path'
import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import type { SourceFile } from './readSourceFiles'

const LANGUAGES_BY_EXTENSION: Record<string, string> = {
  '.kt': 'kotlin',
  '.swift': 'swift',
}

registerDynamicLanguage({ kotlin, swift })

/** Checks Swift and Kotlin only: there is no grammar for Objective-C++. */
export function findSyntaxErrors(file: SourceFile): string[] {
  const language = LANGUAGES_BY_EXTENSION[extname(file.path)]
  if (!language) return []

  return findInvalidNodes(parse(language, file.text).root()).map((node) => {
    const { line, column } = node.range().start
    return `${file.path}:${line + 1}:${column + 1}: syntax error`
  })
}

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting a leaf with no text.
  const isMissingToken = node.isLeaf() && node.text() === ''
  if (node.kind() === 'ERROR' || isMissingToken) return [node]
  return node.children().flatMap(findInvalidNodes)
}
