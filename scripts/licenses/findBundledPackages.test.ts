import { getPackageDirectories } from './findBundledPackages'

it.each([
  ['/app/node_modules/zod/v4/core.js', '/app/node_modules/zod'],
  ['/app/node_modules/@sentry/core/index.js', '/app/node_modules/@sentry/core'],
  [
    '/app/node_modules/a/node_modules/b/index.js',
    '/app/node_modules/a/node_modules/b',
  ],
])('maps %s to its package directory', (filePath, expectedDirectory) => {
  expect(getPackageDirectories([filePath])).toEqual([expectedDirectory])
})

it('ignores files outside node_modules', () => {
  expect(getPackageDirectories(['/app/src/config.ts'])).toEqual([])
})
