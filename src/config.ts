import packageJson from '../package.json'

/** The values that differ between deployments. See docs/releasing.md. */
export interface AppConfig {
  appVersion: string
  /** HTTPS address of the sync server, with no trailing slash. */
  apiBaseUrl: string | null
  /** Null turns crash reports off. */
  sentryDsn: string | null
  /** Subscription product ids, the same in both stores. */
  productIds: readonly string[]
  /** Must equal the container in the iOS entitlements file. */
  iCloudContainerId: string
  /** Null shows the copy of the document that is built into the app. */
  termsUrl: string | null
  /** Null shows the copy of the document that is built into the app. */
  privacyUrl: string | null
}

export const config: AppConfig = {
  appVersion: packageJson.version,
  apiBaseUrl: __DEV__ ? 'http://localhost:3000' : null,
  sentryDsn: null,
  productIds: ['app.sayline.premium.yearly', 'app.sayline.premium.monthly'],
  iCloudContainerId: 'iCloud.app.sayline',
  termsUrl: null,
  privacyUrl: null,
}
