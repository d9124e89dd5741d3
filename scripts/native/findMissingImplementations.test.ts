import { findMissingImplementations } from './findMissingImplementations'

const OBJC_METHOD = '- (void)setLabel:(NSString *)label isBold:(BOOL)isBold'

function checkModule({
  kotlinMethod = 'override fun setLabel(label: String?, isBold: Boolean) {}',
  objcMethod = `${OBJC_METHOD}\n{\n}`,
  registration = 'NativeSampleSpec.NAME to ::SampleModule',
  specOverrides = {},
} = {}) {
  const spec = {
    moduleName: 'NativeSample',
    javaSource:
      'public abstract void setLabel(@Nullable String label, boolean isBold);',
    protocolSource:
      '- (void)setLabel:(NSString *)label\n    isBold:(BOOL)isBold;',
    iosClassName: 'SampleModule',
    ...specOverrides,
  }
  return findMissingImplementations(spec, [
    { path: 'Package.kt', text: registration },
    {
      path: 'Sample.kt',
      text: `class SampleModule : NativeSampleSpec(context) {\n${kotlinMethod}\n}`,
    },
    { path: 'Sample.mm', text: `@implementation SampleModule\n${objcMethod}` },
  ])
}

it('accepts a module that is complete on both platforms', () => {
  expect(checkModule()).toEqual([])
})

it.each([
  ['is absent', ''],
  [
    'is commented out',
    '// override fun setLabel(label: String?, isBold: Boolean) {}',
  ],
  [
    'has another parameter type',
    'override fun setLabel(label: String, isBold: Boolean) {}',
  ],
])('reports a Kotlin method that %s', (_description, kotlinMethod) => {
  expect(checkModule({ kotlinMethod })).toEqual([
    'Sample.kt: missing setLabel(String?, Boolean)',
  ])
})

it.each([
  ['is absent', ''],
  [
    'has another selector',
    '- (void)setLabel:(NSString *)label bold:(BOOL)isBold {}',
  ],
])('reports an Objective-C++ method that %s', (_description, objcMethod) => {
  expect(checkModule({ objcMethod })).toEqual([
    `Sample.mm: missing ${OBJC_METHOD}`,
  ])
})

it('reports a module that is not registered on Android', () => {
  expect(checkModule({ registration: '' })).toEqual([
    'No Kotlin package registers NativeSampleSpec.NAME',
  ])
})

it('reports a module that is not registered on iOS', () => {
  expect(checkModule({ specOverrides: { iosClassName: undefined } })).toEqual([
    'codegenConfig.ios.modulesProvider has no NativeSample',
  ])
})
