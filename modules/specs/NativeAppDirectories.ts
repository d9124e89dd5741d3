import type { TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

/**
 * Each method creates its directory if it is absent, and returns an absolute
 * path with no `file://` scheme and no trailing slash.
 */
export interface Spec extends TurboModule {
  /** In iOS backups and Android device transfer, not Android cloud backup. */
  getAudioDirectory: () => string
  /** In no backup and no device transfer. */
  getNoBackupDirectory: () => string
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppDirectories')
