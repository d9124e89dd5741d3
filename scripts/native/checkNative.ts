// Checks the native code as far as is possible without Xcode or the Android SDK.
import { findMissingImplementations } from './findMissingImplementations'
import { findSyntaxErrors } from './findSyntaxErrors'
import { readSourceFiles } from './readSourceFiles'
import { runCodegen } from './runCodegen'

const SOURCE_DIRECTORIES = ['android/app/src', 'ios/Sayline', 'modules']
const SOURCE_EXTENSIONS = ['.kt', '.mm', '.swift']

const specs = runCodegen('build/codegen')
const sourceFiles = readSourceFiles(SOURCE_DIRECTORIES, SOURCE_EXTENSIONS)
const errors = [
  ...sourceFiles.flatMap(findSyntaxErrors),
  ...specs.flatMap((spec) => findMissingImplementations(spec, sourceFiles)),
]

for (const error of errors) console.error(error)
console.log(
  `Checked ${specs.length} specs and ${sourceFiles.length} native files: ${errors.length} errors`
)
process.exitCode = errors.length > 0 ? 1 : 0
