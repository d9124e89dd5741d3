import type { TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

/**
 * A rejection has the `code` `noAccount`, `consentRequired`, `quotaExceeded` or
 * `unavailable`. A method of the other platform rejects with `unavailable`.
 */
export interface Spec extends TurboModule {
  /** iOS: resolves when the iCloud account can be used. */
  verifyAccount: (containerId: string) => Promise<void>
  /** iOS: resolves with null only when the server has no such record. */
  readRecord: (
    containerId: string,
    recordName: string
  ) => Promise<string | null>
  /**
   * iOS: unless `shouldOverwrite` is true, a record that is already on the
   * server is left unchanged. The server makes that check atomically.
   */
  writeRecord: (
    containerId: string,
    recordName: string,
    content: string,
    shouldOverwrite: boolean
  ) => Promise<void>
  /**
   * Android: an OAuth token for Drive's app data. Account selection and consent
   * are shown only if `canPrompt` is true.
   */
  getAccessToken: (canPrompt: boolean) => Promise<string>
  /** Android: removes a rejected token from the cache of Google Play services. */
  clearAccessToken: (accessToken: string) => Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCloudStorage')
