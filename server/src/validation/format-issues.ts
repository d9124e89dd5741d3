import { z } from 'zod'

const MAX_REPORTED_ISSUES = 10

interface ValidationIssue {
  message: string
  path?: Parameters<typeof z.core.toDotPath>[0]
}

/** Joins the first issues as `phrases[3].text: message`. */
export function formatIssues(issues: readonly ValidationIssue[]): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(
      ({ path = [], message }) =>
        `${z.core.toDotPath(path) || 'value'}: ${message}`
    )
    .join('; ')
}
