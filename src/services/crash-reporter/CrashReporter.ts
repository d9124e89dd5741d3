export type CallBreadcrumb = 'idle' | 'detected' | 'joined' | 'ended'

export interface CrashReporter {
  /** Sends the error's type and stack frames, never its message. */
  reportUnhandledError: (error: unknown) => void
  addCallBreadcrumb: (breadcrumb: CallBreadcrumb) => void
}
