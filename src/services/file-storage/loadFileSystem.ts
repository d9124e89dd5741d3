import type * as FileSystem from 'react-native-fs'

/**
 * Importing the library reads native constants from disk, and can throw.
 * Loading it on first use keeps both out of the launch.
 */
export function loadFileSystem(): typeof FileSystem {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-fs') as typeof FileSystem
}
