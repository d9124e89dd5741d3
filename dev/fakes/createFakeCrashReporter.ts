import type {
  CallBreadcrumb,
  CrashReporter,
} from '@/services/crash-reporter/CrashReporter'

export interface FakeCrashReporter extends CrashReporter {
  readonly reportedErrors: unknown[]
  readonly breadcrumbs: CallBreadcrumb[]
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = []
  const breadcrumbs: CallBreadcrumb[] = []

  return {
    reportedErrors,
    breadcrumbs,
    reportUnhandledError: (error) => reportedErrors.push(error),
    addCallBreadcrumb: (breadcrumb) => breadcrumbs.push(breadcrumb),
  }
}
