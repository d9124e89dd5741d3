import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native'

export const CALL_BREADCRUMB_CATEGORY = 'call'

const BUNDLE_FILE_NAME = /\/(main\.jsbundle|index\.android\.bundle)$/

/** Rebuilds an event from the fields that cannot hold text or an identifier. */
export function redactEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values
  if (exceptions === undefined || event.message !== undefined) return null
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: exceptions.map(redactException) },
    breadcrumbs: event.breadcrumbs
      ?.filter(({ category }) => category === CALL_BREADCRUMB_CATEGORY)
      .map(({ category, message, timestamp }) => ({
        category,
        message,
        timestamp,
      })),
  }
}

function redactException({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: type ?? 'Error',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames: stacktrace?.frames?.filter(isBundleFrame) },
  }
}

/** A stack starts with the message, whose later lines can parse as frames. */
function isBundleFrame(frame: StackFrame): boolean {
  return BUNDLE_FILE_NAME.test(frame.filename ?? '')
}
