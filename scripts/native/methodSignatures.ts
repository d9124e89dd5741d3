const JAVA_METHOD = /public abstract (?!class )[^(]* (\w+)\(([^)]*)\)/g
const JAVA_PARAMETER = /(@Nullable )?(\w+) \w+/g
const KOTLIN_METHOD = /^\s*override fun (\w+)\(([^)]*)\)/gm
const KOTLIN_PARAMETER_TYPE = /(?<=: )[\w?]+/g
const OBJC_METHOD = /^- \([^;{]*/gm

const KOTLIN_TYPES_BY_PRIMITIVE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
}

/** Returns each abstract method with Kotlin's types: `name(Boolean, String?)`. */
export function parseJavaSignatures(source: string): string[] {
  return parseSignatures(source, JAVA_METHOD, (parameters) =>
    [...parameters.matchAll(JAVA_PARAMETER)].map(
      ([, annotation, type = '']) =>
        `${KOTLIN_TYPES_BY_PRIMITIVE[type] ?? type}${annotation ? '?' : ''}`
    )
  )
}

/** Returns each overriding method as `name(Boolean, String?)`. */
export function parseKotlinSignatures(source: string): string[] {
  return parseSignatures(
    source,
    KOTLIN_METHOD,
    (parameters) => parameters.match(KOTLIN_PARAMETER_TYPE) ?? []
  )
}

/** Returns the declaration of each instance method, on one line. */
export function parseObjcSignatures(source: string): string[] {
  const declarations = source.match(OBJC_METHOD) ?? []
  return declarations.map((text) => text.trim().replaceAll(/\s+/g, ' '))
}

function parseSignatures(
  source: string,
  methodPattern: RegExp,
  parseTypes: (parameters: string) => string[]
): string[] {
  return [...source.matchAll(methodPattern)].map(
    ([, name, parameters = '']) =>
      `${name}(${parseTypes(parameters).join(', ')})`
  )
}
