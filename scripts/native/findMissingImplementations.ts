import {
  parseJavaSignatures,
  parseKotlinSignatures,
  parseObjcSignatures,
} from './methodSignatures'
import type { SourceFile } from './readSourceFiles'
import type { GeneratedSpec } from './runCodegen'

const ANDROID_ONLY_MODULES = ['NativeCallObserver']
const IOS_ONLY_MODULES = ['NativePersonalVoice']

/** Lists each class, registration and method that `spec` requires and lacks. */
export function findMissingImplementations(
  spec: GeneratedSpec,
  files: SourceFile[]
): string[] {
  const hasAndroidModule = !IOS_ONLY_MODULES.includes(spec.moduleName)
  const hasIosModule = !ANDROID_ONLY_MODULES.includes(spec.moduleName)
  return [
    ...(hasAndroidModule ? checkAndroidModule(spec, files) : []),
    ...(hasIosModule ? checkIosModule(spec, files) : []),
  ]
}

function checkAndroidModule(
  { moduleName, javaSource }: GeneratedSpec,
  files: SourceFile[]
): string[] {
  const file = files.find(({ text }) => text.includes(`${moduleName}Spec(`))
  if (!file) return [`No Kotlin class extends ${moduleName}Spec`]
  if (!files.some(({ text }) => text.includes(`${moduleName}Spec.NAME`))) {
    return [`No Kotlin package registers ${moduleName}Spec.NAME`]
  }
  return findMissingMethods(
    file,
    parseJavaSignatures(javaSource),
    parseKotlinSignatures(file.text)
  )
}

function checkIosModule(
  { moduleName, protocolSource, iosClassName }: GeneratedSpec,
  files: SourceFile[]
): string[] {
  if (!iosClassName)
    return [`codegenConfig.ios.modulesProvider has no ${moduleName}`]
  const classPattern = new RegExp(`^@implementation ${iosClassName}\\b`, 'm')
  const file = files.find(({ text }) => classPattern.test(text))
  if (!file) return [`No Objective-C++ file implements ${iosClassName}`]
  return findMissingMethods(
    file,
    parseObjcSignatures(protocolSource),
    parseObjcSignatures(file.text)
  )
}

function findMissingMethods(
  file: SourceFile,
  expectedSignatures: string[],
  actualSignatures: string[]
): string[] {
  return expectedSignatures
    .filter((signature) => !actualSignatures.includes(signature))
    .map((signature) => `${file.path}: missing ${signature}`)
}
