import type * as SentrySdk from '@sentry/react-native'
import type { AppConfig } from '@/config'
import type { DevicePlatform } from '@/services/device/Device'
import type { CrashReporter } from './CrashReporter'
import { CALL_BREADCRUMB_CATEGORY, redactEvent } from './redactEvent'

/** The other defaults collect console lines, URLs and device details. */
const ENABLED_INTEGRATIONS = [
  'DebugMeta',
  'Dedupe',
  'ReactNativeErrorHandlers',
  'RewriteFrames',
  'SdkInfo',
]

const DISABLED_CRASH_REPORTER: CrashReporter = {
  reportUnhandledError: () => undefined,
  addCallBreadcrumb: () => undefined,
}

export function createDeviceCrashReporter(
  { sentryDsn, appVersion }: Pick<AppConfig, 'sentryDsn' | 'appVersion'>,
  platform: DevicePlatform
): CrashReporter {
  if (sentryDsn === null) return DISABLED_CRASH_REPORTER

  // A build without a DSN never evaluates the SDK.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const Sentry = require('@sentry/react-native') as typeof SentrySdk
  Sentry.init({
    dsn: sentryDsn,
    release: `sayline@${appVersion}`,
    dist: platform,
    // The native SDKs bypass `beforeSend`, attach an installation id, and store
    // events while offline.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    integrations: (defaults) =>
      defaults.filter(({ name }) => ENABLED_INTEGRATIONS.includes(name)),
    beforeSend: redactEvent,
  })

  return {
    reportUnhandledError: (error) => {
      Sentry.captureException(error, { mechanism: { handled: false } })
    },
    addCallBreadcrumb: (breadcrumb) =>
      Sentry.addBreadcrumb({
        category: CALL_BREADCRUMB_CATEGORY,
        message: breadcrumb,
      }),
  }
}
