import { buildReleaseBundles } from '../bundles/buildReleaseBundles'

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/

export function getPackageDirectories(filePaths: string[]): string[] {
  const directories = filePaths.flatMap(
    (filePath) => PACKAGE_DIRECTORY.exec(filePath)?.[0] ?? []
  )
  return [...new Set(directories)].sort()
}

/**
 * Returns the directory of each package with a module in a release bundle. The
 * dependency tree is no substitute: runtime packages also depend on build tools.
 */
export function findBundledPackages(): string[] {
  return getPackageDirectories(
    buildReleaseBundles().flatMap(({ sourcePaths }) => sourcePaths)
  )
}
