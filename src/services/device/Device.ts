export type DevicePlatform = 'ios' | 'android'

export interface Device {
  platform: DevicePlatform
  /** The user's BCP 47 language tags, most preferred first. */
  languageTags: [string, ...string[]]
  uses24HourClock: boolean
  /** A random uuid, created on first use and stored outside every backup. */
  getInstallId: () => Promise<string>
  hideSplashScreen: () => void
  openUrl: (url: string) => Promise<void>
}
