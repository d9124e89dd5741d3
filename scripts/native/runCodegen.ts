import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import packageJson from '../../package.json'

const { codegenConfig } = packageJson

const SCHEMA_SCRIPT =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js'
const SPECS_SCRIPT = 'node_modules/react-native/scripts/generate-specs-cli.js'

export interface GeneratedSpec {
  moduleName: string
  /** Source of the abstract class that the Kotlin module extends. */
  javaSource: string
  /** Source of the protocol that the Objective-C++ module adopts. */
  protocolSource: string
  /** The module's entry in `codegenConfig.ios.modulesProvider`. */
  iosClassName: string | undefined
}

/** Generates the native interfaces of both platforms in `outputDirectory`. */
export function runCodegen(outputDirectory: string): GeneratedSpec[] {
  rmSync(outputDirectory, { force: true, recursive: true })
  mkdirSync(outputDirectory, { recursive: true })

  const schemaPath = join(outputDirectory, 'schema.json')
  runScript(SCHEMA_SCRIPT, [schemaPath, codegenConfig.jsSrcsDir])
  for (const platform of ['android', 'ios']) {
    runScript(SPECS_SCRIPT, [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${join(outputDirectory, platform)}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ])
  }

  const schema = JSON.parse(readFileSync(schemaPath, 'utf8')) as {
    modules: Record<string, unknown>
  }
  return Object.keys(schema.modules).map((moduleName) =>
    readGeneratedSpec(outputDirectory, moduleName)
  )
}

function runScript(scriptPath: string, scriptArguments: string[]): void {
  execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    stdio: 'inherit',
  })
}

function readGeneratedSpec(
  outputDirectory: string,
  moduleName: string
): GeneratedSpec {
  const { android, ios, name } = codegenConfig
  const packagePath = android.javaPackageName.replaceAll('.', '/')
  const javaPath = `${outputDirectory}/android/java/${packagePath}/${moduleName}Spec.java`
  const header = readFileSync(
    `${outputDirectory}/ios/${name}/${name}.h`,
    'utf8'
  )
  const protocolSource = new RegExp(
    `@protocol ${moduleName}Spec .*?@end`,
    's'
  ).exec(header)?.[0]
  if (!protocolSource)
    throw new Error(`${name}.h has no protocol ${moduleName}Spec`)

  const iosClassNames: Record<string, string> = ios.modulesProvider
  return {
    moduleName,
    javaSource: readFileSync(javaPath, 'utf8'),
    protocolSource,
    iosClassName: iosClassNames[moduleName],
  }
}
